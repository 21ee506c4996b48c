import {formatCardNumber} from '@telehealth/rules/card';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {RADIUS, SPACE} from '../../../assets/styles/variables';
import {Text} from '../../../components/Common';
import StandingPill from '../../../components/MemberCard/StandingPill';
import {formatDate} from '../../../utils/format';

const QR_SIZE = 170;

const useStyles = makeStyles(({colors}) => ({
  card: {
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  holder: {gap: SPACE.sm, padding: SPACE.md, backgroundColor: colors.brand},
  facts: {justifyContent: 'space-between', alignItems: 'flex-start'},
  code: {alignItems: 'center', padding: SPACE.md},
  // Scanners need a white margin around the code.
  quietZone: {
    padding: SPACE.md,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.white,
  },
}));

// Any larger, and the QR code would start below a small screen's edge.
const HolderText = (props) => (
  <Text color="onBrand" maxFontSizeMultiplier={1.4} {...props} />
);

const Fact = ({label, value}) => (
  <View accessible style={layout.shrink}>
    <HolderText variant="caption">{label}</HolderText>
    <HolderText variant="strong">{value}</HolderText>
  </View>
);

const CardFace = ({card, standing}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.holder}>
        <View style={[layout.wrap, styles.facts]}>
          <HolderText variant="title" style={layout.shrink}>
            {card.name}
          </HolderText>
          <StandingPill standing={standing} />
        </View>
        <View style={[layout.wrap, styles.facts]}>
          <Fact label={t('card.plan')} value={card.planName} />
          <Fact
            label={t('card.validUntil')}
            value={formatDate(card.cardValidUntil)}
          />
        </View>
      </View>
      <View style={styles.code}>
        <View
          accessible
          role="img"
          aria-label={t('card.qrCode')}
          style={styles.quietZone}>
          <QRCode value={card.cardNumber} size={QR_SIZE} />
        </View>
        <Text variant="caption">{t('card.number')}</Text>
        <Text variant="display" center selectable>
          {formatCardNumber(card.cardNumber)}
        </Text>
      </View>
    </View>
  );
};

export default CardFace;
