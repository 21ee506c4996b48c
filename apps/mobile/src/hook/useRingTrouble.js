import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {notificationChecksQuery} from '../services/alarms/queries';
import {fixNotifications} from '../services/device/notifications';
import {planStatus, syncAlarms} from '../store/alarms/sync';
import {toastProblem} from '../utils/problems';
import {useSignal} from './useSignal';

// Worst first. Battery limits are on by default on most phones, so they get no
// banner outside the settings screen.
const BANNERS = ['permission', 'channel', 'sound', 'exact'];
const SILENCING = ['permission', 'channel'];

// The phone's settings that matter to alarms. `troubleWith(check)` says what is
// wrong with one and how to mend it, as {tone, title, hint, button}.
export const useNotificationChecks = () => {
  const {t} = useTranslation();
  const query = useQuery(notificationChecksQuery);
  const fails = (check) => query.data?.[check] === false;
  const toneOf = (check) => {
    if (!fails(check)) {
      return 'info';
    }
    return SILENCING.includes(check) ? 'danger' : 'warning';
  };
  const troubleWith = (check) => ({
    tone: toneOf(check),
    title: t(`alarmChecks.${check}.bad`),
    hint: t(`alarmChecks.${check}.hint`),
    button: {
      title: t(`alarmChecks.${check}.fix`),
      onPress: () =>
        fixNotifications(check)
          .then(() => query.refetch())
          .then(syncAlarms)
          .catch(toastProblem),
    },
  });
  return {query, fails, troubleWith, isSilenced: SILENCING.some(fails)};
};

// Set when the phone refused a notification although they are allowed.
export const useRefusal = () => {
  const {t} = useTranslation();
  const {failed} = useSignal(planStatus);
  const {fails} = useNotificationChecks();
  return (
    failed &&
    !fails('permission') && {
      tone: 'danger',
      title: t('alarmChecks.failed'),
      hint: t('alarmChecks.failedHint'),
      button: {
        title: t('common.retry'),
        onPress: () => syncAlarms().catch(toastProblem),
      },
    }
  );
};

// The worst thing that stands between the alarms and ringing, if any does.
export const useRingTrouble = () => {
  const {fails, troubleWith} = useNotificationChecks();
  const check = BANNERS.find(fails);
  return useRefusal() || (check && troubleWith(check));
};
