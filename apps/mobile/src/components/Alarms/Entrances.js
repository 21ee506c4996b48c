import {useTranslation} from 'react-i18next';
import {openScreen} from '../../utils/navigation';
import {ROUTES} from '../../variables/routes';
import {Button, ListRow} from '../Common';

export const openAlarms = () => openScreen(ROUTES.ALARMS);
export const openAlarmSettings = () => openScreen(ROUTES.ALARM_SETTINGS);

export const AlarmsButton = () => {
  const {t} = useTranslation();
  return (
    <Button
      variant="text"
      icon="alarm"
      title={t('alarms.title')}
      onPress={openAlarms}
    />
  );
};

export const AlarmsRow = () => {
  const {t} = useTranslation();
  return (
    <ListRow
      icon="alarm"
      title={t('alarms.title')}
      subtitle={t('alarms.hint')}
      onPress={openAlarms}
    />
  );
};

export const NotificationsRow = () => {
  const {t} = useTranslation();
  return (
    <ListRow
      icon="bell-outline"
      title={t('alarmSettings.title')}
      subtitle={t('alarmSettings.willRing')}
      onPress={openAlarmSettings}
    />
  );
};
