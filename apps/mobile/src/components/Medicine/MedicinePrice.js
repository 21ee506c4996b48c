import {formatMoney} from '@telehealth/rules/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../assets/styles/partials/layout';
import {useLargeText} from '../../hook/useLargeText';
import {unitPriceText} from '../../utils/medicines';
import {Pill, Text} from '../Common';

const MedicinePrice = ({medicine, variant = 'title'}) => {
  const {t} = useTranslation();
  const largeText = useLargeText();
  const {active, discountPct, discountedPriceCents, maxPriceCents} = medicine;
  if (!active) {
    return <Pill tone="warning" label={t('medicines.withdrawn')} />;
  }
  const maximum = t('medicines.maximum', {price: formatMoney(maxPriceCents)});
  return (
    <View>
      <View style={layout.wrap}>
        <Text variant={variant}>{formatMoney(discountedPriceCents)}</Text>
        <View>
          <Pill
            tone={discountPct > 0 ? 'success' : 'neutral'}
            label={t(
              discountPct > 0 ? 'medicines.off' : 'medicines.noDiscount',
              {discountPct},
            )}
          />
        </View>
      </View>
      <Text variant="caption">
        {[unitPriceText(medicine), maximum]
          .filter(Boolean)
          .join(largeText ? '\n' : ' · ')}
      </Text>
    </View>
  );
};

export default MedicinePrice;
