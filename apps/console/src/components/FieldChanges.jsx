import {useTranslation} from 'react-i18next';
import {describeValue} from '../utils/fields.js';

// `changes` are {field: {from, to}}.
export const FieldChanges = ({changes}) => {
  const {t} = useTranslation();
  return Object.entries(changes).map(([field, {from, to}]) => (
    <div key={field}>
      {t(`fields.${field}`)}: {describeValue(field, from)} →{' '}
      <b>{describeValue(field, to)}</b>
    </div>
  ));
};
