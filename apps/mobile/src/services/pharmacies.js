import {MINUTE} from '@telehealth/rules/dates';
import {paged} from './paged';

// `where` is {q}, {lat, lng} or both. It is asked again as doors open and close.
export const pharmaciesQuery = (where) => ({
  queryKey: ['pharmacies', where],
  refetchInterval: MINUTE,
  ...paged('/api/pharmacies', where),
});

export const purchasesQuery = {
  queryKey: ['purchases'],
  ...paged('/api/purchases'),
};
