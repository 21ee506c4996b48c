import {MINUTE} from '@telehealth/rules/dates';
import {api} from './api';
import {paged} from './paged';
import {KEEP_OFFLINE} from './queries';

const PATH = '/api/news';
const ON_HOME = 3;

export const latestNewsQuery = {
  queryKey: ['news', 'latest'],
  queryFn: async () => (await api.get(PATH, {limit: ON_HOME})).items,
  staleTime: MINUTE,
  ...KEEP_OFFLINE,
};

export const newsFeedQuery = (category) => ({
  queryKey: ['news', 'feed', category],
  ...paged(PATH, {category}),
});

// Starts from the feed's copy, so that it opens at once and with no network.
export const newsItemQuery = (item) => ({
  queryKey: ['news', 'item', item.id],
  queryFn: () => api.get(`${PATH}/${item.id}`),
  initialData: item,
});

export const mediaAddress = ({mediaUrl}) => api.absoluteUrl(mediaUrl);
