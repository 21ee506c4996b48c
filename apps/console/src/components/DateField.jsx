import {maskTypedDate} from '@telehealth/rules/dates';
import {useTranslation} from 'react-i18next';
import {Field} from './Field.jsx';

// Holds DD/MM/YYYY as typed; the `calendarDate` schema reads it.
export const DateField = (props) => {
  const {t} = useTranslation();
  return (
    <Field
      mask={maskTypedDate}
      inputMode="numeric"
      placeholder={t('common.datePattern')}
      {...props}
    />
  );
};
