import {DAY} from '../dates.js';
import {advance, alarmById, stillToRing} from './book.js';
import {EARLY_DONE_WITHIN, groupBy, outcomesOf} from './log.js';
import {
  byDueTime,
  doseKey,
  dosesAfter,
  dosesBetween,
  takeDoses,
} from './schedule.js';
import {addDays, dateAt, dateOf} from '../zone.js';

const openStatus = ({ring}, now) =>
  ring?.kind === 'snooze' && ring.at > now ? 'snoozed' : 'due';

// Doses that came due or were done early, as done, missed, due or snoozed.
export const recordedDoses = (rows, open, now) => {
  const outcomes = outcomesOf(rows);
  const doses = new Map();
  for (const [key, outcome] of outcomes) {
    if (outcome.doneAt || outcome.missedAt <= now) {
      doses.set(key, {...outcome, status: outcome.doneAt ? 'done' : 'missed'});
    }
  }
  for (const dose of open) {
    const key = doseKey(dose);
    doses.set(key, {
      ...outcomes.get(key),
      ...dose,
      status: openStatus(dose, now),
    });
  }
  return [...doses.values()].sort(byDueTime);
};

export const isWaiting = ({status}) => status === 'due' || status === 'snoozed';

// One day's doses in groups due together: [{wall, doses}]. Today also holds
// whatever still waits from last night.
export const dayOf = (earlier, moment, daysAgo = 0) => {
  const {now, zone} = moment;
  const book = advance(earlier, moment);
  const date = addDays(dateAt(now, zone), -daysAgo);
  const upcoming = book.alarms
    .flatMap((alarm) => dosesBetween(alarm, now, now + 2 * DAY, zone))
    .filter(stillToRing(book, now))
    .map((dose) => ({
      ...dose,
      status: 'upcoming',
      isSoon: dose.dueAt - now <= EARLY_DONE_WITHIN,
    }));
  const doses = [...recordedDoses(book.log, book.open, now), ...upcoming]
    .filter(
      (dose) =>
        dateOf(dose.wall) === date || (daysAgo === 0 && isWaiting(dose)),
    )
    .map((dose) => ({...dose, alarm: alarmById(book, dose.alarmId)}))
    .filter(({alarm, status}) => !alarm.deleted || status === 'done');
  // A dose keeps its place in the group whatever is pressed.
  const place = ({alarm}) => book.alarms.indexOf(alarm);
  return [...groupBy(doses, ({wall}) => wall)]
    .sort(([one], [other]) => (one < other ? -1 : 1))
    .map(([wall, group]) => ({
      wall,
      doses: group.sort((one, other) => place(one) - place(other)),
    }));
};

// What Home shows: the doses that wait for an answer, or else the next to ring.
export const whatIsNext = (earlier, moment) => {
  const {now, zone} = moment;
  const book = advance(earlier, moment);
  const withAlarm = (dose) => ({...dose, alarm: alarmById(book, dose.alarmId)});
  const waiting = book.open.map(withAlarm).filter(({alarm}) => !alarm.deleted);
  if (waiting.length > 0) {
    return {isDue: true, doses: waiting.sort(byDueTime)};
  }
  const where = stillToRing(book, now);
  const next = book.alarms
    .flatMap((alarm) =>
      takeDoses(dosesAfter(alarm, now, zone), {count: 1, where}),
    )
    .sort(byDueTime);
  return {
    isDue: false,
    doses: next.filter(({dueAt}) => dueAt === next[0].dueAt).map(withAlarm),
  };
};

// Counts only what is settled: a dose that still waits is not yet a miss.
export const tally = (doses) => {
  const count = (wanted) =>
    doses.filter(({status}) => status === wanted).length;
  const done = count('done');
  return {done, total: done + count('missed')};
};

export const tallyByDate = (doses) =>
  new Map(
    [...groupBy(doses, ({wall}) => dateOf(wall))].map(([date, group]) => [
      date,
      tally(group),
    ]),
  );
