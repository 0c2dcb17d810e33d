import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { httpsCallable } from 'firebase/functions';
import {
  CALLABLE_CONTRACTS,
  type CallableName,
  type CallableResponse,
  type RequestInput,
} from '@domain/contracts';
import type { PageCursor } from '@domain/contracts/common';
import { getFirebase } from '../firebase/firebaseClients';
import { queryClient } from './queryClient';
import { REQUEST_TIMEOUT_MS, requireConnection } from './requests';

export async function callFunction<Name extends CallableName>(
  name: Name,
  request: RequestInput<Name>,
  timeout = REQUEST_TIMEOUT_MS,
): Promise<CallableResponse<Name>> {
  requireConnection();
  const { data } = await httpsCallable(getFirebase().functions, name, { timeout })(request);
  return CALLABLE_CONTRACTS[name].response.parse(data);
}

export function getCallableQuery<Name extends CallableName>(
  name: Name,
  request: RequestInput<Name>,
) {
  return { queryKey: [name, request], queryFn: () => callFunction(name, request) };
}

/** Pages through the callable `name`. `parameters` are the other inputs that `fetchPage` uses. */
export function useCallablePages<Item>(
  name: CallableName,
  parameters: unknown[],
  fetchPage: (
    cursor: PageCursor | null,
  ) => Promise<{ items: Item[]; nextCursor: PageCursor | null }>,
) {
  return useInfiniteQuery({
    queryKey: [name, 'pages', ...parameters],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
}

export function refreshCallable(name: CallableName): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [name] });
}
