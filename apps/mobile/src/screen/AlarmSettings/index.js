import {SECOND} from '@telehealth/rules/dates';
import {useTranslation} from 'react-i18next';
import RingNotice, {RunsOutNotice} from '../../components/Alarms/RingNotice';
import {
  Button,
  QueryState,
  Screen,
  Section,
  Switch,
  Text,
} from '../../components/Common';
import {useBook, useNotificationChecks} from '../../hook/useAlarms';
import {useSignal} from '../../hook/useSignal';
import {testAtSet, titlesShownSet} from '../../store/alarms';
import {changeAlarms} from '../../store/alarms/actions';
import {planStatus} from '../../store/alarms/sync';
import {toast} from '../../utils/feedback';
import {toastProblem} from '../../utils/problems';
import Check from './_Partials/Check';
import Transfer from './_Partials/Transfer';

// Long enough to lock the phone first.
const TEST_IN_SECONDS = 10;

const AlarmSettings = () => {
  const {t} = useTranslation();
  const {showTitles} = useBook();
  const checks = useNotificationChecks();
  const {failed} = useSignal(planStatus);

  const ringTest = () =>
    changeAlarms(testAtSet(Date.now() + TEST_IN_SECONDS * SECOND)).then(
      () => toast(t('alarmSettings.testSet', {seconds: TEST_IN_SECONDS})),
      toastProblem,
    );

  return (
    <Screen title={t('alarmSettings.title')}>
      <Section title={t('alarmSettings.willRing')}>
        {failed && checks.data?.permission && <RingNotice />}
        <QueryState query={checks}>
          {(results) =>
            Object.entries(results).map(([name, passes]) => (
              <Check key={name} name={name} passes={passes} />
            ))
          }
        </QueryState>
        <RunsOutNotice />
        <Text color="muted">{t('alarmSettings.silentHint')}</Text>
        <Button
          icon="bell-ring-outline"
          title={t('alarmSettings.test')}
          onPress={ringTest}
        />
      </Section>
      <Section title={t('alarmSettings.lockScreen')}>
        <Switch
          label={t('alarmSettings.showTitles')}
          hint={t('alarmSettings.showTitlesHint')}
          value={showTitles}
          onChange={(shown) =>
            changeAlarms(titlesShownSet(shown)).catch(toastProblem)
          }
        />
      </Section>
      <Transfer />
    </Screen>
  );
};

export default AlarmSettings;
