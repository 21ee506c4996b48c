import {dayOf, tally, whatIsNext} from '@telehealth/rules/alarms/timeline';
import {addDays, dateAt} from '@telehealth/rules/zone';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {EmptyState, IconButton, Text} from '../../../components/Common';
import {useBook, useMoment} from '../../../hook/useAlarms';
import {describeWall} from '../../../utils/alarmWords';
import {formatAs} from '../../../utils/format';
import DoseGroup from './DoseGroup';
import ReadingSheet from './ReadingSheet';

const FEW_DOSES = 4;

const Today = () => {
  const {t} = useTranslation();
  const book = useBook();
  const moment = useMoment();
  const [daysAgo, setDaysAgo] = useState(0);
  const [measuring, setMeasuring] = useState(null);
  const date = addDays(dateAt(moment.now, moment.zone), -daysAgo);
  const groups = dayOf(book, moment, daysAgo);
  const doses = groups.flatMap((group) => group.doses);
  const latest = groups.findLast((group) => group.doses[0].dueAt <= moment.now);
  const [next] = doses.length === 0 ? whatIsNext(book, moment).doses : [];

  return (
    <>
      <View style={layout.row}>
        <IconButton
          icon="chevron-left"
          label={t('alarms.showYesterday')}
          disabled={daysAgo === 1}
          onPress={() => setDaysAgo(1)}
        />
        <View style={layout.fill}>
          <Text role="heading" variant="heading" center>
            {`${t(daysAgo ? 'common.yesterday' : 'common.today')}, ${formatAs(date, 'ddd DD/MM')}`}
          </Text>
          {doses.length > 0 && (
            <Text color="muted" center>
              {t('alarms.doneOf', {
                done: tally(doses).done,
                total: doses.length,
              })}
            </Text>
          )}
        </View>
        <IconButton
          icon="chevron-right"
          label={t('alarms.showToday')}
          disabled={daysAgo === 0}
          onPress={() => setDaysAgo(0)}
        />
      </View>
      {doses.length === 0 && (
        <EmptyState
          icon="calendar-blank-outline"
          title={t('alarms.nothingOnDay')}
          message={
            next && t('alarms.nextAt', {when: describeWall(next.wall, moment)})
          }
        />
      )}
      {groups.map((group) => (
        <DoseGroup
          key={group.wall}
          {...group}
          date={date}
          startsOpen={doses.length <= FEW_DOSES || group === latest}
          moment={moment}
          onMeasure={setMeasuring}
        />
      ))}
      {measuring && (
        <ReadingSheet dose={measuring} onClose={() => setMeasuring(null)} />
      )}
    </>
  );
};

export default Today;
