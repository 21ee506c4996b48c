import {connected, serverAnswers} from '../services/connection';
import {useSignal} from './useSignal';

export const useOffline = () => {
  const hasNetwork = useSignal(connected);
  const answers = useSignal(serverAnswers);
  return !hasNetwork || !answers;
};
