import {MINUTE} from '@telehealth/rules/dates';
import {useEffect, useReducer} from 'react';
import {serverNow} from '../services/clock';
import {useForeground} from './useForeground';

// The server's time, with a new render at every interval and on return to the app.
export const useNow = (interval = MINUTE) => {
  const [, tick] = useReducer((count) => count + 1, 0);
  const inFront = useForeground();
  useEffect(() => {
    if (inFront) {
      const timer = setInterval(tick, interval);
      return () => clearInterval(timer);
    }
  }, [interval, inFront]);
  return serverNow();
};
