import {alarmById, alarmNumber} from '@telehealth/rules/alarms/book';
import {dateAt, timeAt, timeOf} from '@telehealth/rules/zone';
import {formatCalendarDate} from '@telehealth/rules/dates';
import i18n from '../../locales';

const say = (key, values) => i18n.t(`alarmNotifications.${key}`, values);
const buttons = () => ({
  done: i18n.t('alarms.done'),
  snooze: i18n.t('alarms.snooze'),
});

export const systemLabels = () => ({
  channels: {
    alarms: i18n.t('alarms.title'),
    reminders: say('remindersChannel'),
  },
  buttons: buttons(),
  dismiss: i18n.t('common.close'),
});

// Unless the member chose otherwise, the lock screen gets a number and no title.
const nameOf = (book, alarmId) =>
  book.showTitles
    ? alarmById(book, alarmId).title
    : say('numbered', {number: alarmNumber(book, alarmId)});

const aboutDose = ({kind, doses: [{alarmId, wall}]}, book) => {
  const note = book.showTitles && alarmById(book, alarmId).note;
  const bodyFor = (ring) => [say(ring), note].filter(Boolean).join(' ');
  return {
    title: `${nameOf(book, alarmId)} · ${timeOf(wall)}`,
    body: bodyFor(kind),
    bodyOnceSnoozed: bodyFor('snooze'),
    buttons: buttons(),
  };
};

const aboutSeveral = ({kind, doses}) => ({
  title: say('several', {count: doses.length, time: timeOf(doses[0].wall)}),
  body: say(kind),
});

const WORDS = {
  dose: aboutDose,
  again: aboutDose,
  snooze: aboutDose,
  late: aboutDose,
  group: aboutSeveral,
  recheck: aboutSeveral,
  renew: () => ({title: say('renewTitle'), body: say('renew')}),
  test: () => ({title: say('testTitle'), body: say('test')}),
  stock: ({alarmId}, book) => ({
    title: nameOf(book, alarmId),
    body: say('stock'),
    channel: 'reminders',
  }),
  reminder: ({at, startsAt}, _, zone) => ({
    title: say('reminderTitle'),
    body: say(
      dateAt(at, zone) === dateAt(startsAt, zone) ? 'reminder' : 'reminderOn',
      {
        date: formatCalendarDate(dateAt(startsAt, zone)),
        time: timeAt(startsAt, zone),
      },
    ),
    channel: 'reminders',
  }),
};

export const messageFor = (planned, book, zone) => ({
  id: planned.id,
  at: planned.at,
  repeat: planned.repeat,
  channel: 'alarms',
  ...WORDS[planned.kind](planned, book, zone),
});
