import SavedBesideCard from '../components/Medicine/SavedBesideCard';
import {useSavedMedicines} from '../hook/useSavedMedicines';
import {ROUTES} from '../variables/routes';

// Fetches My medicines without waiting for them to be opened, so that they are
// there offline.
const SavedMedicinesRefresh = () => {
  useSavedMedicines();
  return null;
};

export default {
  routes: [
    {
      name: ROUTES.MEDICINE_SEARCH,
      load: () => require('../screen/MedicineSearch').default,
    },
    {name: ROUTES.MEDICINE, load: () => require('../screen/Medicine').default},
    {
      name: ROUTES.SAVED_MEDICINES,
      load: () => require('../screen/SavedMedicines').default,
    },
  ],
  layers: [SavedMedicinesRefresh],
  cardSections: [SavedBesideCard],
};
