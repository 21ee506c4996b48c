import {HOUR, MINUTE} from './dates.js';

const CANCEL_LIMIT_MS = 2 * HOUR;
export const JOIN_EARLY_MS = 10 * MINUTE;
export const LATE_LIMIT_MS = 15 * MINUTE;
export const DEFAULT_SESSION_MINUTES = 50;
export const CONSENT_VERSION = 1;
export const ADULT_AGE = 18;

export const LIVE_SESSION_STATES = ['requested', 'confirmed', 'in_progress'];
export const isLiveSession = (session) =>
  LIVE_SESSION_STATES.includes(session.state);

export const SESSION_MOVES = {
  confirm: {from: ['requested'], to: 'confirmed'},
  // A "now" request whose call went back to the queue.
  requeue: {from: ['confirmed'], to: 'requested'},
  start: {from: ['confirmed'], to: 'in_progress'},
  finish: {from: ['in_progress'], to: 'done'},
  noShow: {from: ['confirmed'], to: 'no_show'},
  cancel: {from: LIVE_SESSION_STATES, to: 'cancelled'},
};

// After these the member was left without help through no choice of their own.
export const LET_DOWN_REASONS = [
  'psychologist_absent',
  'service_down',
  'not_connected',
  'expired',
  'missed',
];

const startOf = (session) => +new Date(session.startsAt);

export const joinOpensAt = (session) => startOf(session) - JOIN_EARLY_MS;
export const lateAt = (session) => startOf(session) + LATE_LIMIT_MS;
const cancelClosesAt = (session) => startOf(session) - CANCEL_LIMIT_MS;

// Each gives the problem code that stops the member at `now`, or null.
export const refusalToCancel = (session, now) => {
  if (!['requested', 'confirmed'].includes(session.state)) {
    return 'session_over';
  }
  const binding = session.mode === 'booked' && session.state === 'confirmed';
  return binding && now > cancelClosesAt(session) ? 'cancel_too_late' : null;
};

export const refusalToJoin = (session, now) => {
  if (session.state === 'requested') {
    return 'session_unconfirmed';
  }
  const closesAt = session.connectedAt
    ? +new Date(session.endsAt)
    : lateAt(session);
  if (!isLiveSession(session) || now >= closesAt) {
    return 'session_over';
  }
  return now < joinOpensAt(session) ? 'join_too_early' : null;
};
