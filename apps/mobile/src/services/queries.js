import {QueryCache, QueryClient} from '@tanstack/react-query';
import {isOffline} from '@telehealth/client/api';
import {serverAnswers} from './connection';

// Spread into a query's options to keep its data on the phone, with no expiry.
export const KEEP_OFFLINE = {meta: {offline: true}, gcTime: Infinity};

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error) => serverAnswers.set(!isOffline(error)),
  }),
  defaultOptions: {
    queries: {retry: (failures, error) => isOffline(error) && failures < 1},
    // A save with no network fails at once, where the member can see it.
    mutations: {networkMode: 'always'},
  },
});
