import {SECOND} from '@telehealth/rules/dates';
import {useTranslation} from 'react-i18next';
import RunsOutNotice from '../../components/Alarms/RunsOutNotice';
import TroubleNotice from '../../components/Alarms/TroubleNotice';
import {
  Button,
  Notice,
  QueryState,
  Screen,
  Section,
  Switch,
  Text,
} from '../../components/Common';
import {useBook} from '../../hook/useAlarms';
import {useNotificationChecks, useRefusal} from '../../hook/useRingTrouble';
import {testAtSet, titlesShownSet} from '../../store/alarms';
import {changeAlarms} from '../../store/alarms/actions';
import {toast} from '../../utils/feedback';
import {toastProblem} from '../../utils/problems';
import Transfer from './_Partials/Transfer';

// Long enough to lock the phone first.
const TEST_IN_SECONDS = 10;

const AlarmSettings = () => {
  const {t} = useTranslation();
  const {showTitles} = useBook();
  const {query, troubleWith, isSilenced} = useNotificationChecks();
  const refusal = useRefusal();

  const ringTest = () =>
    changeAlarms(testAtSet(Date.now() + TEST_IN_SECONDS * SECOND)).then(
      () => toast(t('alarmSettings.testSet', {seconds: TEST_IN_SECONDS})),
      toastProblem,
    );

  return (
    <Screen title={t('alarmSettings.title')}>
      <Section title={t('alarmSettings.willRing')}>
        <TroubleNotice trouble={refusal} />
        <QueryState query={query}>
          {(results) =>
            Object.entries(results).map(([check, passes]) =>
              passes ? (
                <Notice
                  key={check}
                  tone="success"
                  title={t(`alarmChecks.${check}.good`)}
                />
              ) : (
                <TroubleNotice key={check} trouble={troubleWith(check)} />
              ),
            )
          }
        </QueryState>
        <RunsOutNotice />
        <Text color="muted">{t('alarmSettings.silentHint')}</Text>
        <Button
          icon="bell-ring-outline"
          title={t('alarmSettings.test')}
          disabled={isSilenced}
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
