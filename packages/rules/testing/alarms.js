import {EMPTY_BOOK} from '../src/alarms/book.js';
import {saveAlarm} from '../src/alarms/edits.js';
import {MISSED_AFTER, SNOOZE_FOR} from '../src/alarms/log.js';
import {dosesBetween} from '../src/alarms/schedule.js';
import {writeTransfer} from '../src/alarms/transfer.js';
import {dateAt} from '../src/zone.js';
import {DAY, MINUTE} from '../src/dates.js';
import {alarmInput} from '../src/schemas/alarms.js';

export const ZONE = 'America/Sao_Paulo';
export const THREE_TIMES = ['08:00', '14:00', '20:00'];

// An instant from a time in São Paulo, such as '2027-03-01T07:00'.
export const local = (wall) => Date.parse(`${wall}-03:00`);
export const momentAt = (wall, zone = ZONE) => ({now: local(wall), zone});

// What the editor would save: daily at 08:00 unless `changes` say otherwise.
export const alarmOf = ({id = 'a', ...changes} = {}) => ({
  id,
  ...alarmInput.parse({
    title: `Medicine ${id}`,
    type: 'medicine',
    note: '',
    repeat: 'daily',
    times: ['08:00'],
    startDate: '2027-03-01',
    endDate: null,
    courseDays: null,
    remindAgain: false,
    pausedUntil: null,
    medicineId: null,
    stock: null,
    ...changes,
  }),
});

export const manyAlarms = (length, changes) =>
  Array.from({length}, (_, index) => ({id: `m${index}`, ...changes}));

export const bookOf = (alarms, moment = momentAt('2027-03-01T07:00')) =>
  alarms.reduce(
    (book, changes) => saveAlarm(book, alarmOf(changes), moment),
    EMPTY_BOOK,
  );

// Repeatable numbers from 0 to 1 (Park and Miller's generator).
export const seededRandom = (seed) => {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
};

const rowsFor = (alarm, dose, random) => {
  const luck = random();
  const at = dose.dueAt + Math.floor(random() * 20 * MINUTE);
  const between = (low, high) => Math.round(low + random() * (high - low));
  if (luck < 0.08) {
    return [{...dose, result: 'missed', at: dose.dueAt + MISSED_AFTER}];
  }
  const doneAt = luck < 0.2 ? at + SNOOZE_FOR + between(0, MINUTE) : at;
  return [
    doneAt > at && {...dose, result: 'snoozed', at},
    {...dose, result: 'done', at: doneAt},
    alarm.type === 'pressure' && {
      ...dose,
      result: 'measured',
      at: doneAt + MINUTE,
      reading: {
        systolic: between(118, 148),
        diastolic: between(72, 92),
        pulse: between(60, 80),
      },
    },
  ].filter(Boolean);
};

// A fictional export of alarms that have been in use for some days before `now`.
export const livedExport = (changes, days, now) => {
  const since = now - days * DAY;
  const random = seededRandom(days);
  const {alarms} = bookOf(
    changes.map((one) => ({startDate: dateAt(since, ZONE), ...one})),
    {now: since, zone: ZONE},
  );
  const log = alarms.flatMap((alarm) =>
    dosesBetween(alarm, since, now - MISSED_AFTER, ZONE).flatMap((dose) =>
      rowsFor(alarm, dose, random),
    ),
  );
  return writeTransfer(alarms, log, now);
};

// Thirty alarms, three times a day, with ids as long as real ones.
export const HEAVY_USE = Array.from({length: 30}, (_, index) => ({
  id: `${index}`.padStart(8, '0') + '-7c1e-4b6a-9d52-3f8e0a41c9b7',
  type: index === 0 ? 'pressure' : 'medicine',
  times: THREE_TIMES,
}));
