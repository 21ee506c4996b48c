import {RING_SOON, advance} from '@telehealth/rules/alarms/book';
import {SNOOZE_FOR} from '@telehealth/rules/alarms/log';
import {
  doseNotificationId,
  idsForDose,
} from '@telehealth/rules/alarms/notificationIds';
import {planNotifications} from '@telehealth/rules/alarms/planner';
import {isStillOwed, staleOnShow} from '@telehealth/rules/alarms/tray';
import {MINUTE} from '@telehealth/rules/dates';
import {
  canRingOnTime,
  cancelNotifications,
  dismissNotifications,
  notificationLimits,
  pendingNotifications,
  prepareNotifications,
  scheduleNotification,
  showNotification,
  shownNotifications,
} from '../device/notifications';
import {currentMoment} from './moment';
import {messageFor, systemLabels} from './wording';

// How long the system gets to deliver a due trigger before we show it ourselves.
const DELIVERY_GRACE = MINUTE;

let preparedLabels = null;
// Android still lists the triggers that a force stop or a restart disarmed, so
// each run of the app starts by arming them all again.
let hasArmedAll = false;

const prepare = async () => {
  const labels = systemLabels();
  if (JSON.stringify(labels) !== preparedLabels) {
    await prepareNotifications(labels);
    preparedLabels = JSON.stringify(labels);
  }
};

const idsOf = (messages) => messages.map(({id}) => id);
const contentOf = (message) =>
  JSON.stringify({...message, at: message.repeat ? 0 : message.at});

// One at a time, in order, and a failure does not cost the rest their turn.
const each = async (messages, job) => {
  const errors = [];
  for (const message of messages) {
    try {
      await job(message);
    } catch (error) {
      errors.push(error);
    }
  }
  return errors;
};

// Makes the system's notifications match the book. Calls must not overlap.
// Resolves to when the plan runs out, if the app has to be opened before then.
export const reconcile = async (earlier) => {
  await prepare();
  const [pending, shown, exact] = await Promise.all([
    pendingNotifications(),
    shownNotifications(),
    canRingOnTime(),
  ]);
  // Read after the lists: a trigger that fired meanwhile is then in the past.
  const moment = currentMoment();
  const {now, zone} = moment;
  const book = advance(earlier, moment);

  // The first of eight doses at 08:00 wakes the app before the other seven ring.
  const owed = pending.filter(
    (message) =>
      !message.repeat &&
      message.at <= now &&
      isStillOwed(book, message, moment),
  );
  const held = owed.filter(({at}) => now - at < DELIVERY_GRACE);
  const overdue = owed.filter(
    (message) => !held.includes(message) && !idsOf(shown).includes(message.id),
  );

  const {notifications, runsOutAt} = planNotifications(
    book,
    moment,
    notificationLimits,
    held.length,
  );
  // The same time needs a new trigger once the zone or the permission changes.
  const wanted = notifications.map((planned) => ({
    ...messageFor(planned, book, zone),
    zone,
    exact,
  }));
  const kept = new Set(idsOf([...wanted, ...held]));
  const armed = new Set(pending.map(contentOf));
  const isArmed = (message) =>
    armed.has(contentOf(message)) &&
    (hasArmedAll || message.at < now + RING_SOON);

  await cancelNotifications(idsOf(pending).filter((id) => !kept.has(id)));
  await dismissNotifications(staleOnShow(book, shown, moment));
  const errors = [
    ...(await each(overdue, showNotification)),
    ...(await each(
      wanted.filter((message) => !isArmed(message)),
      scheduleNotification,
    )),
  ];
  if (errors.length > 0) {
    throw errors[0];
  }
  hasArmedAll = true;
  return notificationLimits.wakesAtEachRing ? null : runsOutAt;
};

// What a press needs at once when the book can't be read: no further ring for
// the dose, except the snooze, which borrows the words of the pressed one.
export const answerWithoutBook = async (press, message) => {
  await cancelNotifications(idsForDose(press));
  await dismissNotifications([message.id, ...idsForDose(press)]);
  if (press.action === 'snooze') {
    await scheduleNotification({
      ...message,
      id: doseNotificationId('snooze', press),
      at: press.at + SNOOZE_FOR,
      repeat: undefined,
      body: message.bodyOnceSnoozed,
    });
  }
};
