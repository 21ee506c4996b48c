import {
  LONGEST_TITLE,
  alarmInput,
  alarmSchedule,
} from '@telehealth/rules/schemas/alarms';
import {z} from 'zod';
import {formatUnits} from '../../../utils/alarmWords';

// The form keeps every field as text, whichever repeat is chosen, so that
// looking at another one loses nothing.
export const valuesOf = (alarm = {}, today) => ({
  title: alarm.title?.slice(0, LONGEST_TITLE) ?? '',
  type: alarm.type ?? 'medicine',
  note: alarm.note ?? '',
  medicineId: alarm.medicineId ?? null,
  repeat: alarm.repeat ?? 'daily',
  times: alarm.times ?? ['08:00'],
  days: alarm.days ?? [],
  everyHours: String(alarm.everyHours ?? 8),
  everyDays: String(alarm.everyDays ?? 2),
  daysOn: String(alarm.daysOn ?? 21),
  daysOff: String(alarm.daysOff ?? 7),
  startDate: alarm.startDate ?? today,
  ends:
    (alarm.courseDays && 'afterDays') || (alarm.endDate && 'onDate') || 'never',
  courseDays: String(alarm.courseDays ?? 7),
  endDate: alarm.endDate ?? '',
  remindAgain: alarm.remindAgain ?? false,
  isPaused: alarm.pausedUntil > today,
  pausedUntil: alarm.pausedUntil > today ? alarm.pausedUntil : '',
  countsStock: Boolean(alarm.stock),
  stock: {
    left: formatUnits(alarm.stock?.left ?? ''),
    perDose: formatUnits(alarm.stock?.perDose ?? 1),
    warnAt: formatUnits(alarm.stock?.warnAt ?? 7),
  },
});

export const hasOneTime = (repeat) => repeat === 'once' || repeat === 'hours';

const toInput = (values) => {
  const ends = values.repeat === 'once' ? 'never' : values.ends;
  return {
    ...values,
    times: hasOneTime(values.repeat) ? values.times.slice(0, 1) : values.times,
    courseDays: ends === 'afterDays' ? values.courseDays : null,
    endDate: ends === 'onDate' ? values.endDate : null,
    pausedUntil: values.isPaused ? values.pausedUntil : null,
    stock: values.countsStock ? values.stock : null,
  };
};

export const formSchema = z.preprocess(toInput, alarmInput);

// What the form says so far of when to ring; undefined while that is incomplete.
export const scheduleIn = (values) => {
  const input = toInput(values);
  const {data} = alarmSchedule.safeParse(input);
  return data && {...data, pausedUntil: input.pausedUntil || null};
};
