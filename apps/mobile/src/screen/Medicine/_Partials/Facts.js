import {useTranslation} from 'react-i18next';
import {LabelBand} from '../../../components/Common';

const Facts = ({medicine}) => {
  const {t} = useTranslation();
  const {activeIngredient, presentation} = medicine;
  const barcodes = medicine.barcodes.join(', ');
  return Object.entries({activeIngredient, presentation, barcodes})
    .filter(([, value]) => value)
    .map(([fact, value]) => (
      <LabelBand
        key={fact}
        label={t(`medicines.facts.${fact}`)}
        value={value}
      />
    ));
};

export default Facts;
