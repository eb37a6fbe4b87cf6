import {
  groupDeliveries,
  listDeliveryOutlets,
  type DeliveryGroup,
} from '@loafbook/core/distribution/deliveries';
import type { Dispatch } from '@loafbook/core/distribution/tables';

import { useBooks, useMember, usePermission } from '@/state/books';
import { useWorkingOutlet } from '@/state/outlets';

export function useDeliveries(): Record<DeliveryGroup, Dispatch[]> {
  return useBooks(groupDeliveries, useMember(), useWorkingOutlet()?.id);
}

/** False in a bakery that has nowhere to send stock to. */
export function useCanSendStock(): boolean {
  const outletCount = useBooks(listDeliveryOutlets).length;
  return usePermission('sendStock') && outletCount > 1;
}
