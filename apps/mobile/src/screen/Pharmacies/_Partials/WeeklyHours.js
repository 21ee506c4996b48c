import {clockTime, isAllDay, runsOfDays} from '@telehealth/rules/hours/write';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {Text} from '../../../components/Common';

const WeeklyHours = ({schedule}) => {
  const {t} = useTranslation();
  const dayName = (day) => t(`pharmacies.days.${day}`);
  const timesOf = (periods) =>
    isAllDay(periods)
      ? t('pharmacies.allDay')
      : periods.map((period) => period.map(clockTime).join('–')).join('\n') ||
        t('pharmacies.closed');
  return runsOfDays(schedule).map(({first, last, periods}) => (
    <View key={first} accessible style={layout.row}>
      <Text style={layout.fill}>
        {first === last
          ? dayName(first)
          : `${dayName(first)} – ${dayName(last)}`}
      </Text>
      <Text variant="strong">{timesOf(periods)}</Text>
    </View>
  ));
};

export default WeeklyHours;
