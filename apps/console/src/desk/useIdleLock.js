import {MINUTE, SECOND} from '@telehealth/rules/dates';
import {useEffect, useState} from 'react';
import {LAST_ACTIVE_KEY} from '../services/signIn.js';
import {readStored, store} from '../services/tabStorage.js';

const LOCK_AFTER_MS = 15 * MINUTE;
const CHECK_EVERY_MS = 5 * SECOND;
const SIGNS_OF_LIFE = ['pointerdown', 'pointermove', 'keydown', 'wheel'];

// Stored, so that neither a reload nor a sleeping computer resets the count.
const touch = () => store(LAST_ACTIVE_KEY, Date.now());
const isIdle = () =>
  Date.now() - (readStored(LAST_ACTIVE_KEY) ?? Infinity) >= LOCK_AFTER_MS;

// Someone in a call is not idle, even with hands off the keyboard.
export const useIdleLock = (inCall) => {
  const [locked, setLocked] = useState(isIdle);

  useEffect(() => {
    if (locked) {
      return;
    }
    const check = (active) => (isIdle() ? setLocked(true) : active && touch());
    const timer = setInterval(check, CHECK_EVERY_MS, inCall);
    check(true);
    SIGNS_OF_LIFE.forEach((event) => addEventListener(event, check));
    return () => {
      clearInterval(timer);
      SIGNS_OF_LIFE.forEach((event) => removeEventListener(event, check));
    };
  }, [locked, inCall]);

  return {
    locked,
    lock: () => {
      store(LAST_ACTIVE_KEY, 0);
      setLocked(true);
    },
    unlock: () => {
      touch();
      setLocked(false);
    },
  };
};
