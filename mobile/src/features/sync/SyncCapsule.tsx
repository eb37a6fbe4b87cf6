// The banner with the pending count. Pressing it opens the queue.
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { StatusCapsule } from '@/ui';

import { useSyncSummary } from './useSyncSummary';

export function SyncCapsule(): ReactElement {
  const { message, shortMessage, ...appearance } = useSyncSummary();
  return (
    <StatusCapsule
      {...appearance}
      label={shortMessage}
      aria-label={message}
      onPress={() => router.navigate('/queue')}
    />
  );
}
