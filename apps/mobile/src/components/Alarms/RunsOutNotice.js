import {DAY} from '@telehealth/rules/dates';
import {wallAt} from '@telehealth/rules/zone';
import {useTranslation} from 'react-i18next';
import {useMoment} from '../../hook/useAlarms';
import {useSignal} from '../../hook/useSignal';
import {planStatus} from '../../store/alarms/sync';
import {describeWall} from '../../utils/alarmWords';
import {Notice} from '../Common';

const RUNS_OUT_SOON = 30 * DAY;

const RunsOutNotice = () => {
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

export default RunsOutNotice;
