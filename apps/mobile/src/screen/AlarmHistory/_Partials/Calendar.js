import {tallyByDate} from '@telehealth/rules/alarms/timeline';
import {dateOf, datesOfMonth, timeOf, weekdayOf} from '@telehealth/rules/zone';
import {formatCalendarDate} from '@telehealth/rules/dates';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles, useColors} from '../../../assets/styles/theme';
import {RADIUS, SPACE, TOUCH_TARGET} from '../../../assets/styles/variables';
import {TONES} from '../../../assets/styles/variables/colors';
import {Card, Icon, Text, Touchable} from '../../../components/Common';
import {
  WEEK,
  describeInstant,
  describeReading,
  weekdayName,
} from '../../../utils/alarmWords';
import {formatAs} from '../../../utils/format';

const MARKS = {
  all: {tone: 'success', icon: 'check'},
  some: {tone: 'warning', icon: 'circle-half-full'},
  none: {tone: 'danger', icon: 'close'},
};

const markFor = ({done, total}) =>
  done === total ? MARKS.all : MARKS[done > 0 ? 'some' : 'none'];

const useStyles = makeStyles(({colors}) => ({
  // It takes most of the margins, so that seven thumb-sized days fit across.
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.sm},
  column: {width: '14.28%', minWidth: 0},
  day: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.control,
    borderColor: colors.ground,
  },
  chosen: {borderColor: colors.accent},
  key: {flexDirection: 'row', alignItems: 'center', gap: SPACE.xs},
}));

const Day = ({date, counted, isChosen, onPress}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const number = (color) => (
    <Text color={color} maxFontSizeMultiplier={1.5}>
      {Number(date.slice(8))}
    </Text>
  );
  if (!counted?.total) {
    return <View style={[styles.column, styles.day]}>{number('muted')}</View>;
  }
  const {tone, icon} = markFor(counted);
  const [ink, wash] = TONES[tone];
  return (
    <Touchable
      aria-label={`${formatAs(date, t('format.day'))}: ${t('alarms.doneOf', counted)}`}
      aria-expanded={isChosen}
      onPress={onPress}
      style={[
        styles.column,
        styles.day,
        {backgroundColor: colors[wash]},
        isChosen && styles.chosen,
      ]}>
      {number('text')}
      <Icon name={icon} color={ink} size={18} />
    </Touchable>
  );
};

const Calendar = ({month, doses, moment}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const [chosen, setChosen] = useState(null);
  const dates = datesOfMonth(month);
  const counts = tallyByDate(doses);

  const describe = (dose) =>
    [
      timeOf(dose.wall),
      dose.doneAt
        ? t('alarms.statuses.done', {
            time: describeInstant(dose.doneAt, dose, moment.zone),
          })
        : t(`alarms.statuses.${dose.status === 'missed' ? 'missed' : 'due'}`),
      dose.reading && describeReading(dose.reading),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <View style={layout.stack}>
      <View style={styles.grid}>
        {WEEK.map((day) => (
          <Text
            key={day}
            aria-hidden
            variant="label"
            center
            maxFontSizeMultiplier={1.3}
            style={styles.column}>
            {weekdayName(day, 'ddd')}
          </Text>
        ))}
        {WEEK.slice(0, weekdayOf(dates[0])).map((day) => (
          <View key={day} style={styles.column} />
        ))}
        {dates.map((date) => (
          <Day
            key={date}
            date={date}
            counted={counts.get(date)}
            isChosen={date === chosen}
            onPress={() => setChosen(date)}
          />
        ))}
      </View>
      {chosen && (
        <Card aria-live="polite">
          <Text variant="heading">{formatCalendarDate(chosen)}</Text>
          {doses
            .filter(({wall}) => dateOf(wall) === chosen)
            .map((dose) => (
              <Text key={dose.slot} variant="large">
                {describe(dose)}
              </Text>
            ))}
        </Card>
      )}
      <View style={layout.wrap}>
        {Object.entries(MARKS).map(([name, {tone, icon}]) => (
          <View key={name} style={styles.key}>
            <Icon name={icon} color={TONES[tone][0]} size={18} />
            <Text variant="caption">{t(`alarmHistory.marks.${name}`)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
};

export default Calendar;
