import i18n from '../locales';
import {notificationChecksQuery} from '../services/alarms/queries';
import {
  canRingOnTime,
  fixNotifications,
  requestNotificationPermission,
} from '../services/device/notifications';
import {queryClient} from '../services/queries';
import {syncAlarms} from '../store/alarms/sync';
import {confirm} from './feedback';

// Asked once an alarm is saved, when the member can see what it is for.
export const askToRing = async ({isFirstAlarm}) => {
  const allowed = await requestNotificationPermission();
  queryClient.invalidateQueries(notificationChecksQuery);
  // iOS may have refused the triggers until now.
  await syncAlarms();
  if (!allowed || !isFirstAlarm || (await canRingOnTime())) {
    return;
  }
  const agreed = await confirm({
    title: i18n.t('alarmChecks.exact.bad'),
    message: i18n.t('alarmChecks.exact.hint'),
    confirmLabel: i18n.t('alarmChecks.exact.fix'),
    cancelLabel: i18n.t('alarms.notNow'),
  });
  if (agreed) {
    await fixNotifications('exact');
  }
};
