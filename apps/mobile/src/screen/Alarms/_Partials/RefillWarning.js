import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {SPACE} from '../../../assets/styles/variables';
import {Card, Icon, Text} from '../../../components/Common';
import {useSignedIn} from '../../../hook/useAccount';
import {formatUnits} from '../../../utils/alarmWords';
import {openScreen} from '../../../utils/navigation';
import {ROUTES} from '../../../variables/routes';

// It stays in view under Today, and must leave room for the doses.
const MAX_SCALE = 1.3;

const useStyles = makeStyles(({colors}) => ({
  warning: {padding: SPACE.sm, backgroundColor: colors.warningWash},
}));

const openDiscount = ({medicineId, title}) =>
  medicineId
    ? openScreen(ROUTES.MEDICINE, {id: medicineId})
    : openScreen(ROUTES.MEDICINE_SEARCH, {query: title});

const RefillWarning = ({alarms, onSeeAll}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const signedIn = useSignedIn();
  const [alarm] = alarms;
  const {title, onPress, hint} =
    alarms.length > 1
      ? {
          title: t('alarms.severalLow', {count: alarms.length}),
          hint: t('common.seeAll'),
          onPress: onSeeAll,
        }
      : {
          title: t('alarms.low', {
            title: alarm.title,
            left: formatUnits(alarm.stock.left),
          }),
          hint: t(signedIn ? 'alarms.seeDiscount' : 'alarms.signInForDiscount'),
          onPress: signedIn ? () => openDiscount(alarm) : undefined,
        };
  return (
    <Card style={[layout.row, styles.warning]} onPress={onPress}>
      <Icon name="pill" color="warning" />
      <View style={layout.fill}>
        <Text
          variant="strong"
          color="warning"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_SCALE}>
          {title}
        </Text>
        <Text color="warning" maxFontSizeMultiplier={MAX_SCALE}>
          {hint}
        </Text>
      </View>
      {onPress && <Icon name="chevron-right" color="warning" />}
    </Card>
  );
};

export default RefillWarning;
