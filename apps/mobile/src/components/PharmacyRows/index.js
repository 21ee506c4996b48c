import {useNavigation} from '@react-navigation/native';
import {useInfiniteQuery} from '@tanstack/react-query';
import {formatMoney} from '@telehealth/rules/money';
import {useTranslation} from 'react-i18next';
import {purchasesQuery} from '../../services/pharmacies';
import {ROUTES} from '../../variables/routes';
import {ListRow} from '../Common';

const PharmacyRows = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const saved = useInfiniteQuery(purchasesQuery).data?.totalSavedCents;
  return (
    <>
      <ListRow
        icon="map-marker-outline"
        title={t('pharmacies.title')}
        subtitle={t('pharmacies.rowHint')}
        onPress={() => navigate(ROUTES.PHARMACIES)}
      />
      <ListRow
        icon="piggy-bank-outline"
        title={t('purchases.title')}
        subtitle={
          saved
            ? t('purchases.savedSoFar', {amount: formatMoney(saved)})
            : t('purchases.rowHint')
        }
        onPress={() => navigate(ROUTES.PURCHASES)}
      />
    </>
  );
};

export default PharmacyRows;
