import {QueryClient} from '@tanstack/react-query';

// 'always': offline, a request fails with "Network unavailable" instead of pausing unseen.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      refetchOnWindowFocus: false,
      retry: (failures, error) => failures < 1 && error.status >= 500,
    },
    mutations: {networkMode: 'always'},
  },
});

export const refetch = (name) =>
  queryClient.invalidateQueries({queryKey: [name]});
