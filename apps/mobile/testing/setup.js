import axios from 'axios';
import {server} from './server';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => require('./Modal'));

// @rneui touches the deprecated ImageBackground when it is imported.
jest.mock('@rneui/base/dist/helpers/BackgroundImage', () => ({}));

axios.defaults.adapter = server.adapter;
beforeEach(server.reset);
