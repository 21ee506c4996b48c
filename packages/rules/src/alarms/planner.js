import {DAY, MINUTE, SECOND} from '../dates.js';
import {advance, stillToRing} from './book.js';
import {REMIND_AGAIN_AFTER, groupBy} from './log.js';
import {doseNotificationId, notificationId} from './notificationIds.js';
import {leftOutBy, seriesOf, shareRepeats} from './repeats.js';
import {dosesAfter} from './schedule.js';
import {needsRefill} from './stock.js';

// Android wakes the app at every ring, which tops its one-shots up. iOS does
// not, so there the open-ended alarms use repeating triggers.
export const PLATFORM_LIMITS = {
  android: {pending: 50, wakesAtEachRing: true, triggersFollowWallClock: false},
  ios: {pending: 64, wakesAtEachRing: false, triggersFollowWallClock: true},
};

// Left free for snoozes pressed while the alarms can't be read.
const SPARE = 4;
const FEWEST_ONE_SHOTS = 10;
const RENEW_GAP = 30 * SECOND;

const byTime = (one, other) => one.at - other.at;
const ringFor = (kind, dose, at) => ({
  id: doseNotificationId(kind, dose),
  kind,
  at,
  doses: [dose],
});
const openRings = (book) =>
  book.open
    .filter(({ring}) => ring)
    .map((dose) => ringFor(dose.ring.kind, dose, dose.ring.at));

const urgentRings = (book, moment) =>
  [
    ...openRings(book).filter(({kind}) => kind !== 'again'),
    {id: 'test', kind: 'test', at: book.testAt},
    ...book.alarms
      .filter((alarm) => alarm.stock?.lowSince && needsRefill(alarm, moment))
      .map(({id, stock}) => ({
        id: notificationId('stock', id),
        kind: 'stock',
        at: stock.lowSince + MINUTE,
        alarmId: id,
      })),
  ].filter(({at}) => at > moment.now);

// The alarms' doses in order, as far as `moments` different times reach.
const earliestDoses = (streams, moments) => {
  const heads = streams.map((stream) => ({stream, dose: stream.next().value}));
  const doses = [];
  for (let taken = 0; taken < moments; taken += 1) {
    const dueAt = Math.min(...heads.map(({dose}) => dose?.dueAt ?? Infinity));
    for (const head of heads) {
      while (head.dose?.dueAt === dueAt) {
        doses.push(head.dose);
        head.dose = head.stream.next().value;
      }
    }
  }
  return doses;
};

function* only(doses, ...tests) {
  for (const dose of doses) {
    if (tests.every((passes) => passes(dose))) {
      yield dose;
    }
  }
}

const oneShots = (book, repeats, upcoming, now) =>
  [
    ...upcoming((alarm) => leftOutBy(repeats, alarm)).map((dose) =>
      ringFor('dose', dose, dose.dueAt),
    ),
    ...book.reminders
      .filter(({at}) => at > now)
      .map(({id, at, startsAt}) => ({
        id: notificationId('reminder', id),
        kind: 'reminder',
        at,
        startsAt,
      })),
  ].sort(byTime);

const secondReminders = (book, upcoming, now) =>
  [
    ...openRings(book).filter(({kind, at}) => kind === 'again' && at > now),
    ...upcoming(({remindAgain}) => remindAgain && (() => true)).map((dose) =>
      ringFor('again', dose, dose.dueAt + REMIND_AGAIN_AFTER),
    ),
  ].sort(byTime);

// Takes rings in order until the room is full. Past the first `ownButtons`,
// doses due together share one notification, which opens the app.
const fit = (rings, room, ownButtons, sharedKind) => {
  if (rings.length <= room) {
    return {fitted: rings};
  }
  const fitted = [];
  for (const together of groupBy(rings, ({id, at, doses}) =>
    doses ? at : id,
  ).values()) {
    const [{at}] = together;
    if (fitted.length >= room) {
      return {fitted, leftOutFrom: at};
    }
    if (
      together.length === 1 ||
      (fitted.length < ownButtons && fitted.length + together.length <= room)
    ) {
      fitted.push(...together);
    } else {
      const doses = together.flatMap((ring) => ring.doses);
      fitted.push({
        id: notificationId(sharedKind, at),
        kind: sharedKind,
        at,
        doses,
      });
    }
  }
  return {fitted};
};

const repeatsAndOneShots = (book, series, room, upcoming, now) => {
  const rings = oneShots(book, series, upcoming, now);
  const roomForRepeats = room - Math.min(rings.length, FEWEST_ONE_SHOTS);
  const shared = shareRepeats(series, roomForRepeats);
  if (shared.length <= roomForRepeats) {
    return {repeats: shared, rings};
  }
  const repeats = shared.slice(0, Math.max(room - FEWEST_ONE_SHOTS, 0));
  return {repeats, rings: oneShots(book, repeats, upcoming, now)};
};

/*
 * The notifications that should be pending, each {id, kind, at, repeat?, doses?}.
 * `runsOutAt` is the first ring that didn't fit; a "renew" notification comes
 * before it. `held` counts triggers that the system is about to deliver.
 */
export const planNotifications = (earlier, moment, limits, held = 0) => {
  const {now, zone} = moment;
  const book = advance(earlier, moment);
  const isWanted = stillToRing(book, now);
  // `choose` gives a test for an alarm's doses, or nothing to leave it out.
  // One more than could ever fit shows whether something is left over.
  const upcoming = (choose) =>
    earliestDoses(
      book.alarms.flatMap((alarm) => {
        const isChosen = choose(alarm);
        return isChosen
          ? [only(dosesAfter(alarm, now, zone), isWanted, isChosen)]
          : [];
      }),
      limits.pending + 1,
    );

  const urgent = urgentRings(book, moment)
    .sort(byTime)
    .slice(0, limits.pending - FEWEST_ONE_SHOTS);
  const room = Math.max(
    limits.pending - held - Math.max(urgent.length, SPARE),
    2,
  );
  const series = limits.wakesAtEachRing
    ? []
    : book.alarms.flatMap((alarm) => seriesOf(alarm, moment, isWanted));
  const {repeats, rings} = repeatsAndOneShots(
    book,
    series,
    room,
    upcoming,
    now,
  );

  const free = room - repeats.length;
  const ownButtons = limits.wakesAtEachRing ? free : free / 2;
  const seconds = secondReminders(book, upcoming, now);
  const forSeconds = Math.min(
    seconds.filter(({at}) => at < now + DAY).length,
    Math.floor(free / 3),
  );
  const forFirsts = rings.length <= free ? free : free - forSeconds - 1;
  const {fitted, leftOutFrom} = fit(rings, forFirsts, ownButtons, 'group');
  const renew = leftOutFrom
    ? [
        {
          id: 'renew',
          kind: 'renew',
          at: Math.min(fitted.at(-1).at + RENEW_GAP, leftOutFrom - RENEW_GAP),
        },
      ]
    : [];
  const leftOver = free - fitted.length - renew.length;

  return {
    notifications: [
      ...urgent,
      ...repeats,
      ...fitted,
      ...renew,
      ...fit(seconds, leftOver, leftOver / 2, 'recheck').fitted,
    ].sort(byTime),
    runsOutAt: leftOutFrom ?? null,
  };
};
