import AlarmKeeper from '../components/Alarms/AlarmKeeper';
import {
  AlarmsButton,
  AlarmsRow,
  NotificationsRow,
} from '../components/Alarms/Entrances';
import NextAlarm from '../components/Alarms/NextAlarm';
import {remindersSet, selectBook} from '../store/alarms';
import {changeAlarms, eraseAlarms} from '../store/alarms/actions';
import {ROUTES} from '../variables/routes';

const forAnyone = (name, load) => ({name, load, access: 'anyone'});

export default {
  routes: [
    forAnyone(ROUTES.ALARMS, () => require('../screen/Alarms').default),
    forAnyone(
      ROUTES.ALARM_EDITOR,
      () => require('../screen/AlarmEditor').default,
    ),
    forAnyone(
      ROUTES.ALARM_HISTORY,
      () => require('../screen/AlarmHistory').default,
    ),
    forAnyone(
      ROUTES.ALARM_SETTINGS,
      () => require('../screen/AlarmSettings').default,
    ),
  ],
  deviceLayers: [AlarmKeeper],
  signInRows: [AlarmsButton],
  homeSections: [NextAlarm],
  healthRows: [AlarmsRow],
  moreRows: [NotificationsRow],
  // Session reminders belong to the account. A full disk must not stop the wipe.
  wipe: () => changeAlarms(remindersSet([])).catch(() => {}),
  alarms: {
    exist: (state) => selectBook(state).alarms.length > 0,
    erase: eraseAlarms,
  },
};
