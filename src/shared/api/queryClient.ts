import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { reportError } from '../utils/reportError';
import { getRefusalReason } from './errors';

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: reportError }),
  mutationCache: new MutationCache({ onError: reportError }),
  defaultOptions: {
    queries: {
      retry: (failureCount, error) => failureCount < 1 && getRefusalReason(error) === null,
    },
    // By default an offline mutation is paused and runs later, when the user no longer expects it.
    mutations: { networkMode: 'always' },
  },
});
