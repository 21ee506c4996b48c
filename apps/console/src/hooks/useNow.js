import {SECOND} from '@telehealth/rules/dates';
import {useEffect, useState} from 'react';
import {serverNow} from '../services/api.js';

export const useNow = (tickMs = SECOND) => {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return now;
};
