import {groupBy, monthOf} from '@telehealth/rules/alarms/log';
import {doseBehind} from '@telehealth/rules/alarms/notificationIds';
import {
  readTransfer,
  splitTransfer,
  writeTransfer,
} from '@telehealth/rules/alarms/transfer';
import {Problem} from '@telehealth/rules/problems';
import {flushStore, openStore, store} from '..';
import {addToMonth, readArchive} from '../../services/alarms/archive';
import {
  forgetPresses,
  notePress,
  readPresses,
} from '../../services/alarms/journal';
import {currentMoment} from '../../services/alarms/moment';
import {answerWithoutBook} from '../../services/alarms/reconcile';
import {alarmsVault} from '../../services/vault';
import {alarmsErased, transferTakenIn} from '.';
import {currentBook, inTurn, syncAlarms} from './sync';

const notSaved = () => {
  throw new Problem('alarm_not_saved');
};

// Resolves once the change is saved and the notifications follow it.
export const changeAlarms = (action) => {
  store.dispatch(action);
  return syncAlarms().catch(notSaved);
};

// For every notification event, with or without a screen or a readable store.
export const takeNotificationEvent = async ({action, message}) => {
  const {now, zone} = currentMoment();
  const dose =
    ['done', 'snooze'].includes(action) && doseBehind(message, now, zone);
  const press = dose && {...dose, action, at: now, zone};
  if (press) {
    await notePress(press);
  }
  try {
    await openStore();
  } catch {
    return press && inTurn(() => answerWithoutBook(press, message));
  }
  // A press that could not be saved stays in the journal for the next run.
  return syncAlarms().catch(() => {});
};

export const readWholeLog = () =>
  inTurn(async () => [...(await readArchive()), ...currentBook().log]);

export const exportAlarms = async () => {
  const rows = await readWholeLog();
  return writeTransfer(currentBook().alarms, rows, Date.now());
};

// Resolves to the alarms that were added. A wrong file rejects before any write.
export const importAlarms = async (text) => {
  const {added, recentRows, oldRows} = splitTransfer(
    currentBook(),
    readTransfer(text),
    Date.now(),
  );
  await inTurn(async () => {
    for (const [month, rows] of groupBy(oldRows, monthOf)) {
      await addToMonth(month, rows);
    }
  }).catch(notSaved);
  await changeAlarms(transferTakenIn({added, recentRows}));
  return added.filter(({deleted}) => !deleted);
};

export const eraseAlarms = async () => {
  await inTurn(async () => {
    store.dispatch(alarmsErased());
    // A full disk must not stop the erasure.
    await flushStore().catch(() => {});
    await forgetPresses(await readPresses());
    await alarmsVault.clear();
  });
  await syncAlarms().catch(() => {});
};
