import {useInfiniteQuery} from '@tanstack/react-query';
import {formatMoney} from '@telehealth/rules/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow, Screen} from '../../components/Common';
import CardRow from '../../components/MemberCard/CardRow';
import {useSavedMedicines} from '../../hook/useSavedMedicines';
import {purchasesQuery} from '../../services/pharmacies';
import {ROUTES} from '../../variables/routes';
import SearchEntry from './_Partials/SearchEntry';

const Benefits = ({navigation}) => {
  const {t} = useTranslation();
  const {data: saved} = useSavedMedicines();
  const savedCents = useInfiniteQuery(purchasesQuery).data?.totalSavedCents;
  const savedSummary = saved?.items.length
    ? t('medicines.saved.summary', {
        count: saved.items.length,
        total: formatMoney(saved.totalCents),
      })
    : t('medicines.saved.hint');
  return (
    <Screen tab title={t('tabs.Benefits')}>
      <SearchEntry
        onPress={() => navigation.navigate(ROUTES.MEDICINE_SEARCH)}
      />
      <CardRow />
      <View>
        <ListRow
          icon="pill"
          title={t('medicines.saved.title')}
          subtitle={savedSummary}
          onPress={() => navigation.navigate(ROUTES.SAVED_MEDICINES)}
        />
        <ListRow
          icon="map-marker-outline"
          title={t('pharmacies.title')}
          subtitle={t('pharmacies.rowHint')}
          onPress={() => navigation.navigate(ROUTES.PHARMACIES)}
        />
        <ListRow
          icon="piggy-bank-outline"
          title={t('purchases.title')}
          subtitle={
            savedCents
              ? t('purchases.savedSoFar', {amount: formatMoney(savedCents)})
              : t('purchases.rowHint')
          }
          onPress={() => navigation.navigate(ROUTES.PURCHASES)}
        />
      </View>
    </Screen>
  );
};

export default Benefits;
