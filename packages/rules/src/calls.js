import {MINUTE, SECOND} from './dates.js';

export const QUEUE_LIMIT_MS = 15 * MINUTE;
export const RING_LIMIT_MS = 45 * SECOND;
export const ABSENCE_LIMIT_MS = 2 * MINUTE;

export const LIVE_CALL_STATES = ['waiting', 'ringing', 'in_call'];
export const isLiveCall = (call) => LIVE_CALL_STATES.includes(call?.state);

export const CALL_MOVES = {
  accept: {from: ['waiting'], to: 'ringing'},
  join: {from: ['ringing'], to: 'in_call'},
  requeue: {from: ['ringing'], to: 'waiting'},
  cancel: {from: ['waiting', 'ringing'], to: 'cancelled'},
  miss: {from: ['waiting'], to: 'missed'},
  end: {from: ['in_call'], to: 'ended'},
};
