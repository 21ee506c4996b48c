import {useInfiniteQuery} from '@tanstack/react-query';
import {formatMoney} from '@telehealth/rules/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../assets/styles/partials/layout';
import {useColors} from '../../assets/styles/theme';
import {
  Card,
  EmptyState,
  IconDisc,
  QueryState,
  Screen,
  Text,
} from '../../components/Common';
import ShowMore from '../../components/ShowMore';
import {purchasesQuery} from '../../services/pharmacies';
import {ROUTES} from '../../variables/routes';
import PurchaseCard from './_Partials/PurchaseCard';

const TotalSaved = ({cents}) => {
  const {t} = useTranslation();
  return (
    <Card
      accessible
      style={[layout.row, {backgroundColor: useColors().successWash}]}>
      <IconDisc name="piggy-bank-outline" tone="success" size={56} />
      <View style={layout.fill}>
        <Text variant="strong">{t('purchases.totalSaved')}</Text>
        <Text variant="display" color="success">
          {formatMoney(cents)}
        </Text>
        <Text variant="caption">{t('purchases.totalSavedHint')}</Text>
      </View>
    </Card>
  );
};

const Purchases = ({navigation}) => {
  const {t} = useTranslation();
  const query = useInfiniteQuery(purchasesQuery);
  return (
    <Screen title={t('purchases.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {({items, totalSavedCents, limited}) => {
          if (limited) {
            return (
              <EmptyState
                icon="shield-lock-outline"
                title={t('purchases.limited')}
                message={t('purchases.limitedHint')}
                action={{
                  title: t('purchases.openCare'),
                  onPress: () =>
                    navigation.popTo(ROUTES.TABS, {screen: ROUTES.CARE}),
                }}
              />
            );
          }
          return items.length ? (
            <View style={layout.stack}>
              <TotalSaved cents={totalSavedCents} />
              {items.map((purchase) => (
                <PurchaseCard key={purchase.id} purchase={purchase} />
              ))}
              <ShowMore query={query} />
            </View>
          ) : (
            <EmptyState
              icon="piggy-bank-outline"
              title={t('purchases.none')}
              message={t('purchases.noneHint')}
              action={{
                title: t('purchases.findPharmacy'),
                onPress: () => navigation.navigate(ROUTES.PHARMACIES),
              }}
            />
          );
        }}
      </QueryState>
    </Screen>
  );
};

export default Purchases;
