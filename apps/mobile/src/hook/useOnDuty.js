import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {SECOND} from '@telehealth/rules/dates';
import {availabilityQuery} from '../services/calls';
import {useOffline} from './useOffline';

// A console that has gone silent announces nothing, so this has to ask.
const CHECK_EVERY_MS = 10 * SECOND;

// Whether anyone answers this kind of contact now; undefined if that isn't known.
export const useOnDuty = (kind) => {
  const {data, isError} = useQuery({
    ...availabilityQuery,
    refetchInterval: useIsFocused() && CHECK_EVERY_MS,
  });
  return useOffline() || isError ? undefined : data?.[kind];
};
