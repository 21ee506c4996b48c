import {alarmById} from '@telehealth/rules/alarms/book';
import {monthOf} from '@telehealth/rules/alarms/log';
import {recordedDoses, tally} from '@telehealth/rules/alarms/timeline';
import {addMonths, monthAt} from '@telehealth/rules/zone';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import MonthPager from '../../components/Alarms/MonthPager';
import {
  Button,
  QueryState,
  Screen,
  Section,
  Text,
} from '../../components/Common';
import {useBook, useLogOf} from '../../hook/useAlarms';
import {currentMoment} from '../../services/alarms/moment';
import {toastProblem} from '../../utils/problems';
import AdherenceChart from './_Partials/AdherenceChart';
import Calendar from './_Partials/Calendar';
import PressureChart from './_Partials/PressureChart';
import {shareHistory} from './_Partials/shareHistory';

const MONTHS_BACK = [-5, -4, -3, -2, -1, 0];

const AlarmHistory = ({route}) => {
  const {t} = useTranslation();
  const book = useBook();
  const alarm = alarmById(book, route.params.id);
  const moment = currentMoment();
  const latest = monthAt(moment.now, moment.zone);
  const [month, setMonth] = useState(latest);
  const months = MONTHS_BACK.map((back) => addMonths(month, back));
  const query = useLogOf(months);
  const isOwn = ({alarmId}) => alarmId === alarm.id;

  const renderMonth = (rows) => {
    const doses = recordedDoses(
      rows.filter(isOwn),
      book.open.filter(isOwn),
      moment.now,
    );
    const dosesIn = (wanted) =>
      doses.filter((dose) => monthOf(dose) === wanted);
    const counted = tally(dosesIn(month));
    const measured = dosesIn(month).filter(({reading}) => reading);
    return (
      <>
        <Text variant="large" center>
          {counted.total > 0
            ? t('alarms.doneOf', counted)
            : t('alarmHistory.empty')}
        </Text>
        <Calendar
          key={month}
          month={month}
          doses={dosesIn(month)}
          moment={moment}
        />
        {measured.length > 0 && (
          <Section title={t('alarmHistory.readings')}>
            <PressureChart doses={measured} />
          </Section>
        )}
        <Section title={t('alarmHistory.adherence')}>
          <AdherenceChart
            bars={months.map((one) => ({month: one, ...tally(dosesIn(one))}))}
          />
        </Section>
      </>
    );
  };

  return (
    <Screen title={t('alarmHistory.title')} subtitle={alarm.title}>
      <MonthPager month={month} latest={latest} onChange={setMonth} />
      <QueryState query={query}>{renderMonth}</QueryState>
      <Button
        variant="outline"
        icon="share-variant-outline"
        title={t('alarmHistory.share')}
        onPress={() => shareHistory(alarm).catch(toastProblem)}
      />
    </Screen>
  );
};

export default AlarmHistory;
