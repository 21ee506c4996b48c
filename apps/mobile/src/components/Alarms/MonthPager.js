import {addMonths} from '@telehealth/rules/zone';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../assets/styles/partials/layout';
import {formatMonth} from '../../utils/format';
import {IconButton, Text} from '../Common';

// Months are YYYY-MM.
const MonthPager = ({month, latest, onChange}) => {
  const {t} = useTranslation();
  return (
    <View style={layout.row}>
      <IconButton
        icon="chevron-left"
        label={t('alarmHistory.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text
        role="heading"
        aria-live="polite"
        variant="title"
        center
        style={layout.fill}>
        {formatMonth(`${month}-01`)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('alarmHistory.nextMonth')}
        disabled={month >= latest}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
};

export default MonthPager;
