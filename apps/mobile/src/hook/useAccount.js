import {useQuery} from '@tanstack/react-query';
import {configQuery, memberQuery} from '../services/account';
import {token} from '../services/token';
import {useSignal} from './useSignal';

export const useSignedIn = () => useSignal(token) !== null;

// These two read what useAccountRefresh keeps fresh, so they cost no request.
// The member is there whenever the app is signed in, and only then.
export const useMember = () => {
  const {data} = useQuery({...memberQuery, enabled: false});
  return useSignedIn() ? data : undefined;
};

export const useConfig = () => useQuery({...configQuery, enabled: false}).data;
