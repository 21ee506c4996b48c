import {version} from '../../package.json';
import {isOlderThan} from '../utils/version';
import {useConfig} from './useAccount';

export const useOutdated = () =>
  isOlderThan(version, useConfig()?.minimumAppVersion ?? version);
