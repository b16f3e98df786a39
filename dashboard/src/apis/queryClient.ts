import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';

import {refusalOf, statusOf} from './http';
import {sessionQuery} from './session';

/** Returns to the sign-in page, leaving nothing of this company for whoever signs in next. */
export function forgetSession(): void {
  queryClient.setQueryData(sessionQuery.queryKey, null);
  queryClient.removeQueries({predicate: ({queryKey}) => queryKey[0] !== sessionQuery.queryKey[0]});
}

function noticeLostSession(error: Error): void {
  if (statusOf(error) === 401 || refusalOf(error)?.code === 'not_admin') {
    forgetSession();
  }
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({onError: noticeLostSession}),
  mutationCache: new MutationCache({onError: noticeLostSession}),
  // Offline, a request fails and says so. By default it would wait in silence.
  defaultOptions: {
    queries: {networkMode: 'always', refetchOnReconnect: true, retry: false},
    mutations: {networkMode: 'always'},
  },
});
