import {formatMoney} from '@telehealth/rules/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Slot} from '../../areas';
import {ListRow, Screen} from '../../components/Common';
import CardRow from '../../components/MemberCard/CardRow';
import {useSavedMedicines} from '../../hook/useSavedMedicines';
import {ROUTES} from '../../variables/routes';
import SearchEntry from './_Partials/SearchEntry';

const Benefits = ({navigation}) => {
  const {t} = useTranslation();
  const {data: saved} = useSavedMedicines();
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
        <Slot name="benefitRows" />
      </View>
    </Screen>
  );
};

export default Benefits;
