import {useQuery} from '@tanstack/react-query';
import {availabilityQuery} from '../services/calls';
import {useOffline} from './useOffline';

// Whether anyone answers this kind of contact now; undefined if that isn't known.
export const useOnDuty = (kind) => {
  const {data, isError} = useQuery(availabilityQuery);
  return useOffline() || isError ? undefined : data?.[kind];
};
