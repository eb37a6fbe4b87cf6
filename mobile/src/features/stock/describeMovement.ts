// The wording of a movement, shared by lists and PDFs.
import type { Movement } from '@loafbook/core/stock/tables';
import type { TFunction } from 'i18next';

import { isQueuedSequence } from '@/sync/localBooks';
import type { Status } from '@/ui';

function describeEvent({ type, cause, qty, supplier, takenBy }: Movement, t: TFunction): string {
  if (cause === 'shortfall' && qty < 0) return t('auditLog.shortfallSettled');
  if (cause) return t(`stock.log.causes.${cause}`);
  if (supplier) return t('stock.log.receivedFrom', { supplier });
  return takenBy ? t('auditLog.issuedTo', { name: takenBy }) : t(`stock.log.types.${type}`);
}

export function describeMovement(movement: Movement, t: TFunction): string {
  const description = describeEvent(movement, t);
  return movement.reversesId ? t('auditLog.reversal', { description }) : description;
}

interface MovementBadge {
  status: Status;
  label: string;
}

export function listMovementBadges(
  movement: Movement,
  isLate: boolean,
  t: TFunction
): MovementBadge[] {
  const badges: MovementBadge[] = [];
  if (movement.balanceAfter < 0) badges.push({ status: 'error', label: t('stock.negative') });
  if (isQueuedSequence(movement.sequence)) {
    badges.push({ status: 'warning', label: t('auditLog.unsent') });
  } else if (isLate) {
    badges.push({ status: 'info', label: t('auditLog.late') });
  }
  return badges;
}
