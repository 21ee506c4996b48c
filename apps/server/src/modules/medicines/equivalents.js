import {cheaperThan, equivalenceKey} from '@telehealth/rules/equivalence';
import {readPresentation} from '@telehealth/rules/presentation';
import {findMedicine} from './queries.js';

const MAX_SHOWN = 20;

const isSoldToPeople = ({presentation}) =>
  readPresentation(presentation).packNote !== 'hosp';

// `comparable` is false when the medicine can't be read with certainty.
export const cheaperEquivalents = async ({db}, index, id) => {
  const medicine = await findMedicine(db, id);
  const key = equivalenceKey(medicine, readPresentation(medicine.presentation));
  const others = index
    .equivalents(key)
    .filter((other) => other.id !== id && isSoldToPeople(other));
  return {
    items: cheaperThan(medicine, others).slice(0, MAX_SHOWN),
    comparable: key !== null,
  };
};
