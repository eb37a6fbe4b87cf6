// Data that the server holds outside the books, such as invites. It needs the network.
import {
  QueryClient,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Api, ApiError } from '@/sync/api';

import { useIsOnline } from './syncStatus';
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
  return useQuery<Data, ApiError>(
    {
      queryKey: [identity.memberId, name],
      queryFn: () => sendRequest(engine.transport),
      enabled: isOnline,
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
