import {MINUTE} from '@telehealth/rules/dates';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useForeground} from '../../hook/useForeground';
import {selectBook} from '../../store/alarms';
import {syncAlarms} from '../../store/alarms/sync';

// The store and the alarm screens say so when a save or a schedule fails.
const sync = () => syncAlarms().catch(() => {});

// Reconciles at launch, on resume, and each minute that the app stays in front.
const AlarmKeeper = () => {
  const inFront = useForeground();
  const {language} = useTranslation().i18n;
  const reminders = useSelector((state) => selectBook(state).reminders);

  useEffect(() => {
    sync();
    if (inFront) {
      const timer = setInterval(sync, MINUTE);
      return () => clearInterval(timer);
    }
  }, [inFront, language, reminders]);

  return null;
};

export default AlarmKeeper;
