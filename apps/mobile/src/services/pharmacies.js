import {MINUTE} from '@telehealth/rules/dates';
import {api} from './api';

// For useInfiniteQuery: its data is the first page's answer with every page's items.
const paged = (url, params) => ({
  queryFn: ({pageParam, signal}) =>
    api.get(url, {...params, offset: pageParam}, {signal}),
  initialPageParam: 0,
  getNextPageParam: ({nextOffset}) => nextOffset,
  select: ({pages}) => ({
    ...pages[0],
    items: pages.flatMap(({items}) => items),
  }),
});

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
