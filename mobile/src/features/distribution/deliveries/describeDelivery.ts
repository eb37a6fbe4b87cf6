// The wording and status that a delivery's row and sheet share.
import type { Books } from '@loafbook/core/books/books';
import { hasCountDifference } from '@loafbook/core/distribution/deliveries';
import type { Dispatch } from '@loafbook/core/distribution/tables';

import { getRowName } from '@/features/shared/names';
import { i18next } from '@/i18n';

export const DELIVERY_STATE_STYLES = {
  sent: { status: 'warning', icon: 'truck', color: 'yellow' },
  accepted: { status: 'success', icon: 'check', color: 'teal' },
  different: { status: 'error', icon: 'alert-triangle', color: 'orange' },
  cancelled: { status: 'reversed', icon: 'corner-up-left', color: 'plum' },
} as const;

export function getDeliveryState(dispatch: Dispatch): keyof typeof DELIVERY_STATE_STYLES {
  return hasCountDifference(dispatch) ? 'different' : dispatch.status;
}

export function describeRoute(books: Books, { fromOutletId, toOutletId }: Dispatch): string {
  return i18next.t('deliveries.route', {
    from: getRowName(books, 'outlet', fromOutletId),
    to: getRowName(books, 'outlet', toOutletId),
  });
}
