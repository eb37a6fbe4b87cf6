// How screens read photos. A photo is in memory only while it is, or recently was, on screen.
import { QueryClient, skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { getWorkspace } from './workspace';

const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always' } } });

/** Returns the JPEG in base64, or null while the device does not hold it. */
export function usePhoto(photoUrl: string | null): string | null {
  const { identity, photoCache } = getWorkspace();
  const isStored = useStore(
    photoCache.storedUrls,
    (urls) => photoUrl !== null && urls.has(photoUrl)
  );
  const { data } = useQuery(
    {
      queryKey: [identity.memberId, photoUrl],
      queryFn: photoUrl ? () => photoCache.readPhoto(photoUrl) : skipToken,
      enabled: isStored,
      staleTime: (query) => (query.state.data ? Infinity : 0),
    },
    queryClient
  );
  return data ?? null;
}
