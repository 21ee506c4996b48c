import {z} from 'zod';
import {Problem} from '../problems.js';
import {
  alarmDetails,
  alarmSchedule,
  alarmStock,
  pressureReading,
} from '../schemas/alarms.js';
import {fold} from '../text.js';
import {advance, alarmById, isOldRow, listedAlarms} from './book.js';
import {RESULTS, mergeRows, outcomesOf} from './log.js';
import {doseKey, haveSameSchedule, keepsInterval} from './schedule.js';

const FORMAT = 'telehealth-guidance/alarms';
const VERSION = 1;

const instant = z.int().positive().max(Date.UTC(3000, 0));
const WALL =
  /^[12]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d/;
const wall = z.string().length(16).regex(WALL);
const slot = z.string().max(17).regex(WALL);

const storedAlarm = z
  .intersection(
    alarmDetails.extend({
      id: z.string().regex(/^[\w-]{1,64}$/),
      enabled: z.boolean(),
      deleted: z.boolean().optional(),
      firstDoseAt: instant.nullable(),
      skippedSlots: z.array(slot),
      stock: alarmStock
        .extend({countedAt: instant, lowSince: z.int().nullable()})
        .nullable(),
    }),
    alarmSchedule,
  )
  .refine((alarm) => !keepsInterval(alarm) || alarm.firstDoseAt);

const row = z.object({
  alarmId: z.string(),
  slot,
  wall,
  dueAt: instant,
  result: z.enum(RESULTS),
  at: instant,
  units: z.number().min(0).optional(),
  reading: pressureReading.optional(),
});

const contents = z
  .object({alarms: z.array(storedAlarm), log: z.array(row)})
  .refine(({alarms, log}) => {
    const ids = new Set(alarms.map(({id}) => id));
    return (
      ids.size === alarms.length && log.every(({alarmId}) => ids.has(alarmId))
    );
  });

export const writeTransfer = (alarms, rows, now) => {
  const ids = new Set(alarms.map(({id}) => id));
  const log = mergeRows(rows).filter(({alarmId}) => ids.has(alarmId));
  return JSON.stringify({
    format: FORMAT,
    version: VERSION,
    exportedAt: now,
    alarms,
    log,
  });
};

// Checks the whole file before anything is changed.
export const readTransfer = (text) => {
  let file;
  try {
    file = JSON.parse(text);
  } catch {
    throw new Problem('alarm_file_wrong');
  }
  if (file?.format !== FORMAT) {
    throw new Problem('alarm_file_wrong');
  }
  if (file.version > VERSION) {
    throw new Problem('alarm_file_newer');
  }
  const {success, data} = contents.safeParse(file);
  if (!success) {
    throw new Problem('alarm_file_damaged');
  }
  return data;
};

// The file's alarms that this phone lacks. One that the member has already typed
// in again comes switched off, so that no dose rings twice.
const alarmsToAdd = (book, alarms) =>
  alarms
    .filter(
      ({id, deleted}) =>
        !alarmById(book, id) || (alarmById(book, id).deleted && !deleted),
    )
    .map((alarm) => {
      const isTwin = (own) =>
        fold(own.title) === fold(alarm.title) &&
        (haveSameSchedule(own, alarm) ||
          own.times.some((time) => alarm.times.includes(time)));
      return {
        ...alarm,
        enabled:
          alarm.enabled && !alarm.deleted && !listedAlarms(book).some(isTwin),
      };
    });

// Old rows go straight to the archive, and the rest to takeInTransfer.
export const splitTransfer = (book, {alarms, log}, now) => ({
  added: alarmsToAdd(book, alarms),
  recentRows: log.filter((entry) => !isOldRow(entry, now)),
  oldRows: log.filter((entry) => isOldRow(entry, now)),
});

export const takeInTransfer = (earlier, {added, recentRows}, moment) => {
  const book = advance(earlier, moment);
  const log = mergeRows(book.log, recentRows);
  const outcomes = outcomesOf(log);
  return {
    ...book,
    alarms: [
      ...new Map(
        [...book.alarms, ...added].map((alarm) => [alarm.id, alarm]),
      ).values(),
    ],
    open: book.open.filter((dose) => !outcomes.get(doseKey(dose))?.doneAt),
    log,
  };
};
