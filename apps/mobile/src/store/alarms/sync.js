import {catchUpStops, rowsToArchive} from '@telehealth/rules/alarms/book';
import {groupBy, monthOf} from '@telehealth/rules/alarms/log';
import {ringsOnShow} from '@telehealth/rules/alarms/tray';
import {flushStore, openStore, store} from '..';
import {addToMonth} from '../../services/alarms/archive';
import {forgetPresses, readPresses} from '../../services/alarms/journal';
import {currentMoment} from '../../services/alarms/moment';
import {reconcile} from '../../services/alarms/reconcile';
import {shownNotifications} from '../../services/device/notifications';
import {createSignal} from '../../utils/signal';
import {pressesTakenIn, rowsArchived, selectBook} from '.';

// How the last reconcile went: {runsOutAt}, or {failed: true}.
export const planStatus = createSignal({});

export const currentBook = () => selectBook(store.getState());

let turn = Promise.resolve();
let waitingSync = null;

// Whatever writes the archive or the system's schedule runs one job at a time.
export const inTurn = (job) => {
  const result = turn.then(job);
  turn = result.catch(() => {});
  return result;
};

// Rows leave the book only once their month is written. If that fails they
// stay, and the next run tries again.
const archiveOldRows = async (now) => {
  for (const [month, rows] of groupBy(
    rowsToArchive(currentBook(), now),
    monthOf,
  )) {
    await addToMonth(month, rows).then(
      () => store.dispatch(rowsArchived(rows)),
      () => {},
    );
  }
};

// A long absence is taken in stages, so the book is never too large to read back.
const catchUp = async (presses) => {
  const {seenAt, zone} = currentBook();
  for (const now of catchUpStops(seenAt, Date.now())) {
    store.dispatch(
      pressesTakenIn(
        presses.filter(({at}) => at <= now),
        {now, zone},
      ),
    );
    await archiveOldRows(now);
  }
  const rings = ringsOnShow(await shownNotifications().catch(() => []));
  store.dispatch(pressesTakenIn(presses, {...currentMoment(), rings}));
};

const sync = async () => {
  await openStore();
  const presses = await readPresses();
  await catchUp(presses);
  planStatus.set(
    await reconcile(currentBook()).then(
      (runsOutAt) => ({runsOutAt}),
      () => ({failed: true}),
    ),
  );
  await archiveOldRows(Date.now());
  await flushStore();
  await forgetPresses(presses);
};

// Takes in the journal, sets the notifications and saves. It rejects if the book
// can't be read or written. Calls made while one is waiting share its run.
export const syncAlarms = () => {
  waitingSync ??= inTurn(() => {
    waitingSync = null;
    return sync();
  });
  return waitingSync;
};
