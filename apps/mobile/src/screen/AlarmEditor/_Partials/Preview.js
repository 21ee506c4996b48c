import {nextDoses} from '@telehealth/rules/alarms/book';
import {reviseAlarm} from '@telehealth/rules/alarms/edits';
import {dateAt} from '@telehealth/rules/zone';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useColors} from '../../../assets/styles/theme';
import {Card, Text} from '../../../components/Common';
import {useBook, useMoment} from '../../../hook/useAlarms';
import {describeSchedule, describeWall} from '../../../utils/alarmWords';
import {scheduleIn} from './formValues';

// Says the schedule back, so that a slip is seen before it is saved.
const Preview = ({form, id}) => {
  const {t} = useTranslation();
  const backgroundColor = useColors().wash;
  const book = useBook();
  const moment = useMoment();
  const schedule = scheduleIn(useWatch({control: form.control}));
  if (!schedule) {
    return null;
  }
  const alarm = reviseAlarm(book, {...schedule, id, enabled: true}, moment);
  const next = nextDoses(book, alarm, moment, 3);
  const skipsToday = alarm.skippedSlots.some((slot) =>
    slot.startsWith(dateAt(moment.now, moment.zone)),
  );
  return (
    <Card style={{backgroundColor}} aria-live="polite">
      <Text variant="heading">{describeSchedule(alarm, moment)}</Text>
      <View>
        <Text variant="label">
          {t(
            next.length > 0
              ? 'alarmEditor.nextTimes'
              : 'alarmEditor.noNextTimes',
          )}
        </Text>
        {next.map(({slot, wall}) => (
          <Text key={slot} variant="large">
            {describeWall(wall, moment)}
          </Text>
        ))}
      </View>
      {skipsToday && <Text>{t('alarmEditor.alreadyDoneToday')}</Text>}
    </Card>
  );
};

export default Preview;
