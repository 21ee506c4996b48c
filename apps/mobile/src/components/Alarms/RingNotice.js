import {wallAt} from '@telehealth/rules/zone';
import {DAY} from '@telehealth/rules/dates';
import {useTranslation} from 'react-i18next';
import {useMoment, useNotificationChecks} from '../../hook/useAlarms';
import {useSignal} from '../../hook/useSignal';
import {fixNotifications} from '../../services/device/notifications';
import {planStatus, syncAlarms} from '../../store/alarms/sync';
import {describeWall} from '../../utils/alarmWords';
import {toastProblem} from '../../utils/problems';
import {Button, Notice} from '../Common';

// Worst first. Battery limits are on by default on most phones, so they stay
// on the settings screen.
const BANNER_TONES = {
  permission: 'danger',
  channel: 'danger',
  sound: 'warning',
  exact: 'warning',
};
const RUNS_OUT_SOON = 30 * DAY;

export const useFix = () => {
  const {refetch} = useNotificationChecks();
  return (check) =>
    fixNotifications(check).then(refetch).then(syncAlarms).catch(toastProblem);
};

// The worst thing that stands between the alarms and ringing, if any does.
export const useRingTrouble = () => {
  const {t} = useTranslation();
  const checks = useNotificationChecks().data;
  const {failed} = useSignal(planStatus);
  const fix = useFix();
  const check = Object.keys(BANNER_TONES).find(
    (name) => checks?.[name] === false,
  );
  if (failed && check !== 'permission') {
    return {
      tone: 'danger',
      title: t('alarmChecks.failed'),
      hint: t('alarmChecks.failedHint'),
      button: {
        title: t('common.retry'),
        onPress: () => syncAlarms().catch(toastProblem),
      },
    };
  }
  return (
    check && {
      tone: BANNER_TONES[check],
      title: t(`alarmChecks.${check}.bad`),
      hint: t(`alarmChecks.${check}.hint`),
      button: {title: t(`alarmChecks.${check}.fix`), onPress: () => fix(check)},
    }
  );
};

export const RunsOutNotice = () => {
  const {t} = useTranslation();
  const moment = useMoment();
  const {runsOutAt} = useSignal(planStatus);
  return runsOutAt && runsOutAt - moment.now < RUNS_OUT_SOON ? (
    <Notice
      title={t('alarmChecks.runsOut', {
        when: describeWall(wallAt(runsOutAt, moment.zone), moment),
      })}>
      {t('alarmChecks.runsOutHint')}
    </Notice>
  ) : null;
};

const RingNotice = () => {
  const trouble = useRingTrouble();
  return trouble ? (
    <Notice
      tone={trouble.tone}
      title={trouble.title}
      action={<Button {...trouble.button} />}>
      {trouble.hint}
    </Notice>
  ) : null;
};

export default RingNotice;
