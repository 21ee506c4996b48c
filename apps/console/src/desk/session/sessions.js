import {formatInstant, formatTime} from '../../utils/format.js';

export const sessionPath = ({memberId, id}) => `/agenda/${memberId}/${id}`;

// A series is one request, shown by its first week.
export const requestsIn = (sessions = []) =>
  sessions
    .filter(({state}) => state === 'requested')
    .filter(
      ({seriesId}, index, all) =>
        !seriesId ||
        all.findIndex((other) => other.seriesId === seriesId) === index,
    );

// A request alone does not open the member's psychology file.
export const isTreating = (sessions) =>
  sessions.some(({state}) => !['requested', 'cancelled'].includes(state));

export const describeDay = (instant) =>
  formatInstant(instant, {weekday: 'short', day: 'numeric', month: 'short'});

export const describeHours = ({startsAt, endsAt}) =>
  `${formatTime(startsAt)}–${formatTime(endsAt)}`;

export const describeWhen = (session) =>
  `${describeDay(session.startsAt)}, ${describeHours(session)}`;
