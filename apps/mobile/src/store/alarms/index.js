import {createSlice, original} from '@reduxjs/toolkit';
import {answer, takeInPresses} from '@telehealth/rules/alarms/answers';
import {EMPTY_BOOK} from '@telehealth/rules/alarms/book';
import {deleteAlarm, saveAlarm} from '@telehealth/rules/alarms/edits';
import {rowKey} from '@telehealth/rules/alarms/log';
import {takeInTransfer} from '@telehealth/rules/alarms/transfer';
import {currentMoment} from '../../services/alarms/moment';

// The action carries the time and zone, which keeps the reducer pure.
const byRule = (rule) => ({
  prepare: (payload, moment = currentMoment()) => ({payload, meta: moment}),
  reducer: (state, {payload, meta}) => rule(original(state), payload, meta),
});

const setting =
  (field) =>
  (state, {payload}) => {
    state[field] = payload;
  };

const slice = createSlice({
  name: 'alarms',
  initialState: EMPTY_BOOK,
  reducers: {
    alarmSaved: byRule(saveAlarm),
    alarmDeleted: byRule(deleteAlarm),
    doseAnswered: byRule(answer),
    pressesTakenIn: byRule(takeInPresses),
    transferTakenIn: byRule(takeInTransfer),
    rowsArchived: (state, {payload: rows}) => {
      const archived = new Set(rows.map(rowKey));
      state.log = original(state).log.filter(
        (row) => !archived.has(rowKey(row)),
      );
    },
    // Every psychology reminder, as [{id, at, startsAt}] in milliseconds.
    remindersSet: setting('reminders'),
    titlesShownSet: setting('showTitles'),
    testAtSet: setting('testAt'),
    zoneChangeSeen: (state) => {
      state.movedFromZone = null;
    },
    alarmsErased: () => EMPTY_BOOK,
  },
});

export const selectBook = (state) => state.alarms;

export const {
  alarmSaved,
  alarmDeleted,
  doseAnswered,
  pressesTakenIn,
  transferTakenIn,
  rowsArchived,
  remindersSet,
  titlesShownSet,
  testAtSet,
  zoneChangeSeen,
  alarmsErased,
} = slice.actions;
export default slice.reducer;
