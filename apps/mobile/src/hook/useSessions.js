import {useQuery} from '@tanstack/react-query';
import {personalQuery, sessionsQuery} from '../services/sessions';
import {useMember} from './useAccount';

export const useSessions = () => useQuery(sessionsQuery);

// Reads what SessionKeeper keeps fresh, so it costs no request.
export const useSession = (id) =>
  useQuery({...sessionsQuery, enabled: false}).data?.find(
    (session) => session.id === id,
  );

export const useIsBookedCall = (call) =>
  useSession(call?.sessionId)?.mode === 'booked';

export const usePersonal = () => useQuery(personalQuery(useMember()?.id));
