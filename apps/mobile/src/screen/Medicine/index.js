import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../assets/styles/partials/layout';
import {Button, QueryState, Screen} from '../../components/Common';
import {medicineQuery} from '../../services/medicines';
import {ROUTES} from '../../variables/routes';
import Cheaper from './_Partials/Cheaper';
import Facts from './_Partials/Facts';
import Offer from './_Partials/Offer';
import PersonalActions from './_Partials/PersonalActions';

// `known` is the list's copy of the medicine: shown at once, and offline.
const Medicine = ({navigation, route}) => {
  const {t} = useTranslation();
  const {id, known} = route.params;
  const query = useQuery({...medicineQuery(id), initialData: known});
  const findPharmacy = query.data?.active && (
    <Button
      icon="map-marker-outline"
      title={t('medicines.findPharmacy')}
      onPress={() => navigation.navigate(ROUTES.PHARMACIES)}
    />
  );
  return (
    <Screen
      title={t('medicines.title')}
      padded={false}
      footer={findPharmacy}
      onRefresh={query.refetch}>
      <QueryState query={query}>
        {(medicine) => (
          <>
            <View style={[layout.padded, layout.loose]}>
              <Offer medicine={medicine} />
              <PersonalActions medicine={medicine} />
              <Cheaper medicine={medicine} />
            </View>
            <Facts medicine={medicine} />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default Medicine;
