import {timeAt, timeOf} from '@telehealth/rules/zone';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {useColors} from '../../../assets/styles/theme';
import {SPACE} from '../../../assets/styles/variables';
import {TONES} from '../../../assets/styles/variables/colors';
import {Button, Card, Icon, Text} from '../../../components/Common';
import {doseAnswered} from '../../../store/alarms';
import {changeAlarms} from '../../../store/alarms/actions';
import {describeInstant, describeReading} from '../../../utils/alarmWords';
import {confirm} from '../../../utils/feedback';
import {toastProblem} from '../../../utils/problems';
import {STATUS_LOOKS} from '../../../variables/alarms';
import AlarmHeading from './AlarmHeading';

// A second line would move Done to where Snooze was just pressed.
const STATUS_MAX_SCALE = 1.3;

const styles = StyleSheet.create({
  action: {flexGrow: 1, paddingHorizontal: SPACE.sm},
});

// Done leaves Undo in its place, and Snooze stays in its own, so that a double
// tap never marks a dose.
const DoseCard = ({dose, zone, onMeasure}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const {alarm, alarmId, slot, status, reading} = dose;
  const {tone, icon} = STATUS_LOOKS[status];
  const [ink, wash] = TONES[tone];
  const name = `${alarm.title}, ${timeOf(dose.wall)}`;
  const takesReading = alarm.type === 'pressure';
  const time = dose.doneAt
    ? describeInstant(dose.doneAt, dose, zone)
    : dose.ring && timeAt(dose.ring.at, zone);

  const answer = (action) =>
    changeAlarms(doseAnswered({action, alarmId, slot})).catch(toastProblem);
  const markDone = () => {
    answer('done');
    if (takesReading) {
      onMeasure(dose);
    }
  };
  const undo = async () => {
    if (
      await confirm({
        title: t('alarms.undoTitle'),
        message: name,
        confirmLabel: t('alarms.undoConfirm'),
        cancelLabel: t('alarms.undoCancel'),
      })
    ) {
      answer('undo');
    }
  };
  const button = (key, variant, onPress) => (
    <Button
      disabled={!onPress}
      title={t(`alarms.${key}`)}
      aria-label={`${t(`alarms.${key}`)}: ${name}`}
      variant={variant}
      style={styles.action}
      onPress={onPress}
    />
  );

  return (
    <Card style={{backgroundColor: colors[wash]}}>
      <AlarmHeading alarm={alarm} subtitle={alarm.note} />
      <View style={layout.row} aria-live="polite">
        <Icon name={icon} color={ink} size={28} />
        <Text
          variant="title"
          color={ink}
          maxFontSizeMultiplier={STATUS_MAX_SCALE}
          style={layout.fill}>
          {t(`alarms.statuses.${status}`, {time})}
        </Text>
      </View>
      {reading && <Text variant="large">{describeReading(reading)}</Text>}
      {(status !== 'upcoming' || dose.isSoon) && (
        <View style={layout.wrap}>
          {status === 'done' &&
            takesReading &&
            button(reading ? 'changeReading' : 'addReading', 'outline', () =>
              onMeasure(dose),
            )}
          {status === 'done' && button('undo', 'text', undo)}
          {status === 'upcoming' && button('doneEarly', 'outline', markDone)}
          {['due', 'snoozed', 'missed'].includes(status) &&
            button('done', 'filled', markDone)}
          {status === 'due' &&
            button('snooze', 'outline', () => answer('snooze'))}
          {status === 'snoozed' && button('snooze', 'outline')}
        </View>
      )}
    </Card>
  );
};

export default DoseCard;
