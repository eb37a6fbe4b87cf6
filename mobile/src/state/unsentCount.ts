import { useSession } from './session';
import { usePendingRecords } from './syncStatus';

/** Counts the unsent records in every bakery: everyone's, or only the active person's. */
export function useUnsentCount(scope: 'device' | 'activePerson' = 'device'): number {
  const { backgroundQueues, activePerson } = useSession();
  const activeCount = usePendingRecords().length;
  return Object.values(backgroundQueues)
    .filter(({ userId }) => scope === 'device' || userId === activePerson?.userId)
    .reduce((sum, { recordCount }) => sum + recordCount, activeCount);
}
