import {useTranslation} from 'react-i18next';
import {useSavedMedicines} from '../../hook/useSavedMedicines';
import {Section} from '../Common';
import MedicineCard from './MedicineCard';
import SavedTotal from './SavedTotal';

// What to ask for at the counter, under the card that is being shown there.
const SavedBesideCard = () => {
  const {t} = useTranslation();
  const {data: list} = useSavedMedicines();
  return list?.items.length ? (
    <Section title={t('medicines.saved.title')}>
      {list.items.map((medicine) => (
        <MedicineCard key={medicine.id} medicine={medicine} />
      ))}
      <SavedTotal list={list} />
    </Section>
  ) : null;
};

export default SavedBesideCard;
