// The receive sheet's URL parameters: item ids and their purchase unit counts, comma-separated.
import { LIMITS } from '@loafbook/core/limits';
import type { Item } from '@loafbook/core/stock/tables';
import { router } from 'expo-router';

import { createLineValues, type ReceiveValues } from './receiveForm';

export type ReceiveParams = Partial<Record<'itemId' | 'quantity', string>>;

export function openPrefilledReceipt(lines: { item: Item; purchaseUnitCount: number }[]): void {
  const receiptLines = lines.slice(0, LIMITS.linesPerRecord);
  const params: ReceiveParams = {
    itemId: receiptLines.map(({ item }) => item.id).join(','),
    quantity: receiptLines.map((line) => line.purchaseUnitCount).join(','),
  };
  router.navigate({ pathname: '/stock/receive', params });
}

/** Ignores an id that is not among `items`. */
export function createReceiveValues(items: Item[], params: ReceiveParams): ReceiveValues {
  const quantities = params.quantity?.split(',') ?? [];
  const lines = (params.itemId?.split(',') ?? []).flatMap((itemId, index) => {
    const item = items.find(({ id }) => id === itemId);
    return item ? [{ ...createLineValues(item), quantity: quantities[index] ?? '' }] : [];
  });
  return { lines, supplier: lines[0]?.item.lastSupplier ?? '', opening: false };
}
