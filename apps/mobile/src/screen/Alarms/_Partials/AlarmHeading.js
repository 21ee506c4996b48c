import {alarmNumber} from '@telehealth/rules/alarms/book';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {RADIUS, SPACE} from '../../../assets/styles/variables';
import {Text} from '../../../components/Common';
import {useLargeText} from '../../../hook/useLargeText';
import {useBook} from '../../../hook/useAlarms';
import {NAME_MAX_SCALE} from '../../../utils/medicines';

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
  const largeText = useLargeText();
  const number = alarmNumber(useBook(), alarm.id);
  const words = (
    <>
      <Text variant="title" maxFontSizeMultiplier={NAME_MAX_SCALE}>
        {alarm.title}
      </Text>
      {subtitle ? <Text variant="large">{subtitle}</Text> : null}
    </>
  );
  return (
    <View style={layout.tight}>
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
        <View style={layout.fill}>{!largeText && words}</View>
        {right}
      </View>
      {largeText && words}
    </View>
  );
};

export default AlarmHeading;
