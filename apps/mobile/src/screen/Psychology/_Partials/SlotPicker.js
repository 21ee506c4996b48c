import {groupBy} from '@telehealth/rules/alarms/log';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {RADIUS, SPACE} from '../../../assets/styles/variables';
import {Chips, Notice, Text, Touchable} from '../../../components/Common';
import {
  calendarDateOf,
  formatAs,
  formatDay,
  formatTime,
} from '../../../utils/format';

const useStyles = makeStyles(({colors}) => ({
  strip: {marginHorizontal: -SPACE.md},
  days: {gap: SPACE.sm, paddingHorizontal: SPACE.md},
  day: {
    minWidth: 60,
    alignItems: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  chosen: {backgroundColor: colors.brand},
}));

const Day = ({date, chosen, onPress}) => {
  const styles = useStyles();
  const color = chosen ? 'onBrand' : undefined;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={formatDay(date)}
      onPress={onPress}
      style={[styles.day, chosen && styles.chosen]}>
      <Text variant="label" color={color}>
        {formatAs(date, 'ddd')}
      </Text>
      <Text variant="title" color={color}>
        {formatAs(date, 'D')}
      </Text>
      <Text variant="caption" color={color}>
        {formatAs(date, 'MMM')}
      </Text>
    </Touchable>
  );
};

// The days that have a free slot and the chosen day's times, in the phone's zone.
const SlotPicker = ({slots, value, onChange}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const [wanted, setWanted] = useState(value && calendarDateOf(value));
  const byDay = useMemo(
    () => groupBy(slots, ({startsAt}) => calendarDateOf(startsAt)),
    [slots],
  );
  const days = [...byDay.keys()];
  const day = byDay.has(wanted) ? wanted : days[0];
  if (!day) {
    return <Notice tone="warning">{t('book.noSlots')}</Notice>;
  }
  return (
    <>
      <View style={layout.tight}>
        <Text variant="strong">{t('book.day')}</Text>
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('book.day')}
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.days}>
          {days.map((date) => (
            <Day
              key={date}
              date={date}
              chosen={date === day}
              onPress={() => {
                setWanted(date);
                onChange(undefined);
              }}
            />
          ))}
        </ScrollView>
      </View>
      <View style={layout.tight}>
        <Text variant="strong">{t('book.time')}</Text>
        <Chips
          label={t('book.time')}
          value={value}
          onChange={onChange}
          options={byDay.get(day).map(({startsAt}) => ({
            value: startsAt,
            label: formatTime(startsAt),
          }))}
        />
      </View>
    </>
  );
};

export default SlotPicker;
