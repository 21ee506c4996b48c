import {useTranslation} from 'react-i18next';
import {Pill} from '../Common';

const StandingPill = ({standing}) => {
  const {t} = useTranslation();
  return (
    <Pill
      label={t(`card.${standing}`)}
      tone={standing === 'valid' ? 'success' : 'danger'}
    />
  );
};

export default StandingPill;
