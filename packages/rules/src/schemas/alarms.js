import {z} from 'zod';
import {isCalendarDate} from '../dates.js';
import {optionalText, requiredText} from './fields.js';

export const ALARM_TYPES = ['medicine', 'pressure', 'dressing', 'other'];
export const ALARM_REPEATS = [
  'daily',
  'weekdays',
  'custom',
  'hours',
  'days',
  'cycle',
  'once',
];
export const MOST_TIMES_A_DAY = 12;
export const LONGEST_TITLE = 80;
export const LONGEST_NOTE = 120;

// Forms hold numbers as typed, with a comma in Brazil.
const typed = (schema) =>
  z.preprocess(
    (value) =>
      typeof value === 'string'
        ? Number(value.trim().replace(',', '.') || NaN)
        : value,
    schema,
  );
const whole = (min, max, code) =>
  typed(z.number(code).int(code).min(min, code).max(max, code));
const units = (min, code) =>
  typed(z.number(code).min(min, code).max(9999, code));

const alarmDate = z
  .string('alarm_date_required')
  .refine(isCalendarDate, 'alarm_date_required');
const clockTime = z
  .string('alarm_time_required')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'alarm_time_required');
const dayCount = (min) =>
  whole(
    min,
    365,
    min > 1 ? 'alarm_every_days_invalid' : 'alarm_day_count_invalid',
  );
const hasNoRepeats = (list) => new Set(list).size === list.length;

const UNUSED = {
  days: [],
  everyHours: null,
  everyDays: null,
  daysOn: null,
  daysOff: null,
};

const repeating = (repeat, fields, mostTimes = MOST_TIMES_A_DAY) =>
  z.object({
    repeat: z.literal(repeat),
    times: z
      .array(clockTime)
      .min(1, 'alarm_time_required')
      .max(mostTimes)
      .refine(hasNoRepeats, 'alarm_time_repeated'),
    startDate: alarmDate,
    endDate: alarmDate.nullable(),
    courseDays: dayCount(1).nullable(),
    ...fields,
  });

export const alarmSchedule = z
  .discriminatedUnion('repeat', [
    repeating('once', {}, 1),
    repeating('daily'),
    repeating('weekdays'),
    repeating('custom', {
      days: z
        .array(z.int().min(0).max(6))
        .min(1, 'alarm_days_required')
        .refine(hasNoRepeats),
    }),
    repeating(
      'hours',
      {everyHours: whole(1, 72, 'alarm_every_hours_invalid')},
      1,
    ),
    repeating('days', {everyDays: dayCount(2)}),
    repeating('cycle', {daysOn: dayCount(1), daysOff: dayCount(1)}),
  ])
  .refine(({startDate, endDate}) => !endDate || endDate >= startDate, {
    path: ['endDate'],
    message: 'alarm_ends_before_start',
  })
  .transform((schedule) => ({
    ...UNUSED,
    ...schedule,
    times: [...schedule.times].sort(),
    days: [...(schedule.days ?? [])].sort(),
  }));

export const alarmStock = z.object({
  left: units(0, 'alarm_units_invalid'),
  perDose: units(0.01, 'alarm_dose_units_invalid'),
  warnAt: units(0, 'alarm_units_invalid'),
});

export const alarmDetails = z.object({
  title: requiredText(LONGEST_TITLE, 'alarm_title_required'),
  type: z.enum(ALARM_TYPES),
  note: optionalText(LONGEST_NOTE),
  remindAgain: z.boolean(),
  pausedUntil: alarmDate.nullable(),
  medicineId: z.string().max(64).nullable(),
  stock: alarmStock.nullable(),
});

export const alarmInput = z.intersection(alarmDetails, alarmSchedule);

// The bounds catch slips such as "12 by 8"; they say nothing about health.
export const pressureReading = z
  .object({
    systolic: whole(50, 300, 'alarm_systolic_invalid'),
    diastolic: whole(20, 200, 'alarm_diastolic_invalid'),
    pulse: z.preprocess(
      (value) => value || null,
      whole(20, 250, 'alarm_pulse_invalid').nullable(),
    ),
  })
  .refine(({systolic, diastolic}) => systolic > diastolic, {
    path: ['diastolic'],
    message: 'alarm_pressure_swapped',
    when: ({issues}) => issues.length === 0,
  });
