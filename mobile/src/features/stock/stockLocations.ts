import type { Quantity } from '@loafbook/core/quantity';
import type { StockSummary } from '@loafbook/core/stock/summaries';
import type { Outlet } from '@loafbook/core/team/tables';

import { i18next } from '@/i18n';

interface StockLocation {
  id: string;
  name: string;
  qty: Quantity;
}

/** Where an item's stock is: each outlet that holds any, then what is on the way. */
export function listStockLocations(summary: StockSummary, outlets: Outlet[]): StockLocation[] {
  return [
    ...outlets.map(({ id, name }) => ({ id, name, qty: summary.outlets[id] })),
    { id: 'inTransit', name: i18next.t('deliveries.states.sent'), qty: summary.inTransitQty },
  ].flatMap(({ id, name, qty }) => (qty ? { id, name, qty } : []));
}
