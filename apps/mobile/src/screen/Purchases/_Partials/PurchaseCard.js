import {formatMoney} from '@telehealth/rules/money';
import {describePresentation} from '@telehealth/rules/presentation';
import {saleCode} from '@telehealth/rules/sales';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DatedCard, Text} from '../../../components/Common';
import {formatTime} from '../../../utils/format';

const PurchaseCard = ({purchase}) => {
  const {t, i18n} = useTranslation();
  const {id, soldAt, reversedAt, pharmacyName, items, totalCents, savedCents} =
    purchase;
  return (
    <DatedCard
      showYear
      date={soldAt}
      title={pharmacyName}
      subtitle={t('purchases.sale', {
        time: formatTime(soldAt),
        code: saleCode(id),
      })}
      pill={
        reversedAt
          ? {tone: 'danger', label: t('purchases.reversed')}
          : {
              tone: 'success',
              label: t('purchases.saved', {amount: formatMoney(savedCents)}),
            }
      }>
      {items.map(({line, quantity, name, presentation}) => (
        <View key={line}>
          <Text>{`${quantity} × ${name}`}</Text>
          <Text variant="caption">
            {describePresentation(presentation, i18n.language)}
          </Text>
        </View>
      ))}
      <Text variant="strong">
        {t('purchases.total', {amount: formatMoney(totalCents)})}
      </Text>
    </DatedCard>
  );
};

export default PurchaseCard;
