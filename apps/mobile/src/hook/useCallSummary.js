import {useTranslation} from 'react-i18next';
import {useIsBookedCall} from './useSessions';

const KEYS = {
  waiting: 'call.inQueue',
  ringing: 'call.ready',
  dropped: 'call.stillOn',
  in_call: 'call.with',
};

// How a live call stands, in one line. Any other call has none.
export const useCallSummary = (call, phase) => {
  const {t} = useTranslation();
  const booked = useIsBookedCall(call);
  const key = booked && phase === 'waiting' ? 'call.waitingRoom' : KEYS[phase];
  return key && t(key, {name: call.staff?.name, position: call.queuePos});
};
