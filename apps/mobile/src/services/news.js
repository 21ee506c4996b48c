import {MINUTE} from '@telehealth/rules/dates';
import {api} from './api';

const PATH = '/api/news';
const ON_HOME = 3;

export const latestNewsQuery = {
  queryKey: ['news', 'latest'],
  queryFn: async () => (await api.get(PATH, {limit: ON_HOME})).items,
  staleTime: MINUTE,
};

export const newsFeedQuery = (category) => ({
  queryKey: ['news', 'feed', category],
  queryFn: ({pageParam: offset}) => api.get(PATH, {category, offset}),
  initialPageParam: 0,
  getNextPageParam: (page) => page.nextOffset,
  // An item published between two pages pushes another onto both.
  select: ({pages}) => [
    ...new Map(
      pages.flatMap(({items}) => items).map((item) => [item.id, item]),
    ).values(),
  ],
});

// Starts from the feed's copy, so that it opens at once and with no network.
export const newsItemQuery = (item) => ({
  queryKey: ['news', 'item', item.id],
  queryFn: () => api.get(`${PATH}/${item.id}`),
  initialData: item,
});

export const mediaAddress = ({mediaUrl}) => api.absoluteUrl(mediaUrl);
