// Data that the server holds outside the books, such as invites. It needs the network.
import {
  QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use } from 'react';

import type { Api, ApiError } from '@/sync/api';

import { useMember } from './books';
import { useIsOnline } from './syncStatus';
import { IsPausedContext } from './updateGate';
import { getWorkspace } from './workspace';

const REFETCH_INTERVAL_MS = 30_000;

// The sync engine decides what counts as online, and a request must fail rather than pause.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchInterval: REFETCH_INTERVAL_MS },
    mutations: { networkMode: 'always' },
  },
});

/** Loads while online and keeps the last result offline. Each member has their own results. */
export function useServerQuery<Data>(
  name: string,
  sendRequest: (api: Api) => Promise<Data>
): UseQueryResult<Data, ApiError> {
  const { identity, engine } = getWorkspace();
  const isOnline = useIsOnline();
  const isPaused = use(IsPausedContext);
  return useQuery<Data, ApiError>(
    {
      queryKey: [identity.memberId, name],
      queryFn: () => sendRequest(engine.transport),
      enabled: isOnline,
      subscribed: !isPaused,
    },
    queryClient
  );
}

/** Loads the first page while online and further pages on request. They last until unmount. */
export function useServerPages<Page extends { nextCursor: string | null }>(
  key: readonly unknown[],
  sendRequest: (api: Api, cursor: string | undefined) => Promise<Page>,
  isEnabled: boolean
): UseInfiniteQueryResult<InfiniteData<Page>> {
  const { identity, engine } = getWorkspace();
  const { role, outletId } = useMember();
  const isOnline = useIsOnline();
  const isPaused = use(IsPausedContext);
  return useInfiniteQuery(
    {
      // The server redacts pages by role and outlet. A pause discards them, as unmounting does.
      queryKey: [identity.memberId, role, outletId, isPaused, ...key],
      queryFn: ({ pageParam }) => sendRequest(engine.transport, pageParam),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page: Page) => page.nextCursor,
      enabled: isEnabled && isOnline && !isPaused,
      // A refetch would download every loaded page again.
      refetchInterval: false,
      staleTime: Infinity,
      gcTime: 0,
    },
    queryClient
  );
}

/** Reloads the queries on screen afterwards. A failed request may also have taken effect. */
export function useServerMutation<Request, Response>(
  sendRequest: (api: Api, request: Request) => Promise<Response>
): UseMutationResult<Response, ApiError, Request> {
  return useMutation<Response, ApiError, Request>(
    {
      mutationFn: (request) => sendRequest(getWorkspace().engine.transport, request),
      onSettled: () => void queryClient.invalidateQueries(),
    },
    queryClient
  );
}
