import {ignoreFailure} from '@telehealth/client/observable';
import {useEffect} from 'react';
import {usePersonal, useSessions} from '../../hook/useSessions';
import {remindersSet} from '../../store/alarms';
import {changeAlarms} from '../../store/alarms/actions';
import {remindersFor} from '../../utils/sessions';

// Keeps the sessions and the safety plan on the phone without their screens
// being opened, and makes the reminders follow the sessions.
const SessionKeeper = () => {
  const {data: sessions} = useSessions();
  usePersonal();
  useEffect(() => {
    if (sessions) {
      changeAlarms(remindersSet(remindersFor(sessions))).catch(ignoreFailure);
    }
  }, [sessions]);
  return null;
};

export default SessionKeeper;
