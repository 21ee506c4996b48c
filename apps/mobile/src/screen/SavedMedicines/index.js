import {useTranslation} from 'react-i18next';
import {Button, QueryList, Screen} from '../../components/Common';
import MedicineCard from '../../components/Medicine/MedicineCard';
import SavedTotal from '../../components/Medicine/SavedTotal';
import {useSavedMedicines} from '../../hook/useSavedMedicines';
import {ROUTES} from '../../variables/routes';

const SavedMedicines = ({navigation}) => {
  const {t} = useTranslation();
  const query = useSavedMedicines();
  const hasAny = query.data?.items.length > 0;
  const search = () => navigation.navigate(ROUTES.MEDICINE_SEARCH);
  return (
    <Screen
      title={t('medicines.saved.title')}
      scroll={false}
      actions={[
        {icon: 'plus', label: t('medicines.saved.addAnother'), onPress: search},
      ]}
      footer={
        hasAny && (
          <Button
            icon="qrcode"
            title={t('medicines.saved.showCard')}
            onPress={() => navigation.navigate(ROUTES.CARD)}
          />
        )
      }>
      <QueryList
        query={query}
        renderItem={({item}) => <MedicineCard medicine={item} />}
        ListHeaderComponent={hasAny ? <SavedTotal list={query.data} /> : null}
        empty={{
          icon: 'bookmark-outline',
          title: t('medicines.saved.empty'),
          message: t('medicines.saved.emptyHint'),
          action: {title: t('medicines.search.title'), onPress: search},
        }}
      />
    </Screen>
  );
};

export default SavedMedicines;
