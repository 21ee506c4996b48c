import {alarmNumber} from '@telehealth/rules/alarms/book';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {RADIUS, SPACE} from '../../../assets/styles/variables';
import {Text} from '../../../components/Common';
import {useBook} from '../../../hook/useAlarms';

const useStyles = makeStyles(({colors}) => ({
  number: {
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.brand,
  },
}));

// The number is the one that the alarm's notifications carry.
const AlarmHeading = ({alarm, subtitle, right}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const number = alarmNumber(useBook(), alarm.id);
  return (
    <View style={layout.row}>
      <View
        accessible
        role="img"
        aria-label={t('alarmNotifications.numbered', {number})}
        style={[layout.centered, styles.number]}>
        <Text variant="heading" color="onBrand">
          {number}
        </Text>
      </View>
      <View style={layout.fill}>
        <Text variant="title">{alarm.title}</Text>
        {subtitle ? <Text variant="large">{subtitle}</Text> : null}
      </View>
      {right}
    </View>
  );
};

export default AlarmHeading;
