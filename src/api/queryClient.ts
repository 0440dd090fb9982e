import { QueryClient } from '@tanstack/react-query';

// `networkMode: 'always'` makes a request fail visibly while offline, where the default pauses it.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
    mutations: { networkMode: 'always' },
  },
});
