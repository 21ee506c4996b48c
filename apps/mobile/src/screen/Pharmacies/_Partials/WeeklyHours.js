import {clockTime, isAllDay, runsOfDays} from '@telehealth/rules/hours/write';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {Text} from '../../../components/Common';
import {useLargeText} from '../../../hook/useLargeText';

const WeeklyHours = ({schedule}) => {
  const {t} = useTranslation();
  const largeText = useLargeText();
  const dayName = (day) => t(`pharmacies.days.${day}`);
  const timesOf = (periods) =>
    isAllDay(periods)
      ? t('pharmacies.allDay')
      : periods.map((period) => period.map(clockTime).join('–')).join('\n') ||
        t('pharmacies.closed');
  return runsOfDays(schedule).map(({first, last, periods}) => (
    <View key={first} accessible style={!largeText && layout.row}>
      {' '}
      <Text style={!largeText && layout.fill}>
        {first === last
          ? dayName(first)
          : `${dayName(first)} – ${dayName(last)}`}
      </Text>
      <Text variant="strong">{timesOf(periods)}</Text>
    </View>
  ));
};

export default WeeklyHours;
