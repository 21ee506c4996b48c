import {HOUR} from '../dates.js';
import {alarmById} from './book.js';
import {MISSED_AFTER} from './log.js';
import {doseBehind, kindOf} from './notificationIds.js';
import {doseKey} from './schedule.js';
import {recordedDoses} from './timeline.js';
import {timeAt} from '../zone.js';

// Android drops new notifications once an app has 50 on show.
const MOST_OLD_ON_SHOW = 12;
const LATE_DONE_FROM_TRAY = 12 * HOUR;

// The clock time that each notification on show was set for, and when it rang.
export const ringsOnShow = (shown) =>
  shown.map(({at, zone, shownAt}) => ({time: timeAt(at, zone), at: shownAt}));

// Whether a one-shot that the system has not delivered on time should still ring.
export const isStillOwed = (book, message, {now, zone}) => {
  const {id, at} = message;
  const target = doseBehind(message, at, zone);
  const kind = kindOf(id);
  if (!target) {
    return kind !== 'renew' && now - at < MISSED_AFTER;
  }
  const dose = book.open.find((open) => doseKey(open) === doseKey(target));
  if (!dose || alarmById(book, dose.alarmId).deleted) {
    return false;
  }
  return kind === 'dose'
    ? !dose.ring || dose.ring.kind === 'again'
    : dose.ring?.kind === kind && dose.ring.at <= now;
};

// The ids on show that would mislead: answered, replaced by a later one, or old.
export const staleOnShow = (book, shown, {now, zone}) => {
  const statuses = new Map(
    recordedDoses(book.log, book.open, now)
      .filter(({alarmId}) => !alarmById(book, alarmId).deleted)
      .map((dose) => [doseKey(dose), dose.status]),
  );
  const seen = new Set();
  let oldOnShow = 0;

  const belongs = (message) => {
    const {id, shownAt} = message;
    const target = doseBehind(message, shownAt, zone);
    const kind = kindOf(id);
    if (kind === 'renew') {
      return false;
    }
    if (kind === 'group' || kind === 'recheck') {
      return book.open.length > 0 && now - shownAt < MISSED_AFTER;
    }
    if (target) {
      const key = doseKey(target);
      const isReplaced = seen.has(key);
      seen.add(key);
      if (isReplaced || statuses.get(key) !== 'missed') {
        return !isReplaced && statuses.get(key) === 'due';
      }
    }
    oldOnShow += 1;
    return oldOnShow <= MOST_OLD_ON_SHOW && now - shownAt < LATE_DONE_FROM_TRAY;
  };

  return [...shown]
    .sort((one, other) => other.shownAt - one.shownAt)
    .filter((notification) => !belongs(notification))
    .map(({id}) => id);
};
