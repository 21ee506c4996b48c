import {formatMoney, savingCents} from '@telehealth/rules/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {Card, Notice, Text} from '../../../components/Common';
import MedicinePrice from '../../../components/Medicine/MedicinePrice';
import {useCard} from '../../../hook/useCard';
import {formatDate} from '../../../utils/format';
import {NAME_MAX_SCALE, presentationOf} from '../../../utils/medicines';

const Offer = ({medicine}) => {
  const {t} = useTranslation();
  const {standing} = useCard({enabled: false});
  const saving = savingCents(medicine);
  return (
    <View style={layout.stack}>
      <View>
        <Text
          role="heading"
          aria-level={2}
          variant="display"
          maxFontSizeMultiplier={NAME_MAX_SCALE}
          selectable>
          {medicine.name}
        </Text>
        <Text variant="large">{presentationOf(medicine)}</Text>
        {medicine.laboratory ? (
          <Text variant="caption">{medicine.laboratory}</Text>
        ) : null}
      </View>
      {medicine.active ? (
        <Card style={layout.tight}>
          <Text variant="label">{t('medicines.withCard')}</Text>
          <MedicinePrice medicine={medicine} variant="display" />
          {saving > 0 && (
            <Text variant="strong" color="success">
              {t('medicines.saving', {amount: formatMoney(saving)})}
            </Text>
          )}
          <Text variant="caption">
            {t('medicines.listDate', {
              date: formatDate(medicine.priceListDate),
            })}
          </Text>
        </Card>
      ) : (
        <Notice tone="warning" title={t('medicines.withdrawn')}>
          {t('medicines.withdrawnHint')}
        </Notice>
      )}
      {medicine.active && standing && standing !== 'valid' && (
        <Notice tone="danger" title={t(`medicines.blocked.${standing}`)}>
          {t('medicines.blocked.hint')}
        </Notice>
      )}
    </View>
  );
};

export default Offer;
