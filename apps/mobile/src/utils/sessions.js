import {HOUR} from '@telehealth/rules/dates';
import {JOIN_EARLY_MS, isLiveSession} from '@telehealth/rules/sessions';
import {formatDay, formatTime} from './format';

// The first comes while the session can still be cancelled, the second as Join opens.
const REMINDER_LEADS = [3 * HOUR, JOIN_EARLY_MS];

export const describeStart = ({startsAt}) =>
  `${formatDay(startsAt)}, ${formatTime(startsAt)}`;

// `sessions` are oldest first. One cancelled for a date still ahead stays among
// the upcoming, unless the member did it, so that it can't go unnoticed.
export const splitSessions = (sessions, now) => {
  const isUpcoming = (session) =>
    isLiveSession(session) ||
    (['psychologist', 'unavailable'].includes(session.cancelReason) &&
      new Date(session.startsAt) > now);
  return {
    upcoming: sessions.filter(isUpcoming),
    past: sessions.filter((session) => !isUpcoming(session)).reverse(),
  };
};

export const remindersFor = (sessions) =>
  sessions
    .filter(({mode, state}) => mode === 'booked' && state === 'confirmed')
    .flatMap((session) => {
      const startsAt = +new Date(session.startsAt);
      return REMINDER_LEADS.map((lead) => ({
        id: `${session.id}-${lead}`,
        at: startsAt - lead,
        startsAt,
      }));
    });

const calendarTime = (when) =>
  new Date(when).toISOString().replace(/[-:]|\.\d+/g, '');

// An iCalendar event. Calendars are often shared, so `title` is all it says.
export const calendarEventOf = ({id, startsAt, endsAt}, title, now) =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Telehealth Guidance//App//EN',
    'BEGIN:VEVENT',
    `UID:${id}`,
    `DTSTAMP:${calendarTime(now)}`,
    `DTSTART:${calendarTime(startsAt)}`,
    `DTEND:${calendarTime(endsAt)}`,
    `SUMMARY:${title}`,
    'CLASS:PRIVATE',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ].join('\r\n');
