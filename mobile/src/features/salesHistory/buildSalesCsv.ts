// One row per sale, so that each amount column adds up.
import { sortBy } from '@loafbook/core/collections';
import { toMoneyCell } from '@loafbook/core/exports/csv';
import type { HistoryFilter } from '@loafbook/core/history/kinds';
import { sumMoney } from '@loafbook/core/money';
import { convertQuantityToUnits } from '@loafbook/core/quantity';
import { PAYMENT_METHODS } from '@loafbook/core/sales/tables';

import { buildHistoryCsv, toTimeCell, type CsvRecord } from '@/features/shared/export/csvRows';
import type { CsvContent } from '@/features/shared/export/exportFiles';
import { getRowName, getUserName } from '@/features/shared/names';
import { i18next } from '@/i18n';

const { t } = i18next;

export function buildSalesCsv(filter: HistoryFilter<'sale'>): Promise<CsvContent> {
  return buildHistoryCsv('sale', filter, (entries, books) =>
    entries.map(({ row: sale, children: { saleLine = [], payment = [] } }): CsvRecord => {
      const products = sortBy(saleLine, (line) => line.ordinal).map(({ itemId, qty }) =>
        t('salesHistory.line', {
          units: Math.abs(convertQuantityToUnits(qty)),
          name: getRowName(books, 'item', itemId),
        })
      );
      const amountsByMethod = PAYMENT_METHODS.map((method) => [
        method satisfies keyof CsvRecord,
        toMoneyCell(sumMoney(payment, (row) => (row.method === method ? row.amount : 0))),
      ]);
      return {
        time: toTimeCell(books, sale.createdAt),
        receipt: sale.receiptNumber,
        type: t(`exports.saleModes.${sale.mode}`),
        outlet: getRowName(books, 'outlet', sale.outletId),
        person: getUserName(books, sale.userId),
        customer: sale.customerId && getRowName(books, 'customer', sale.customerId),
        products: products.join(', '),
        discount: toMoneyCell(sale.discount?.amount),
        total: toMoneyCell(sale.total),
        depositUsed: toMoneyCell(sale.depositUsed),
        ...Object.fromEntries(amountsByMethod),
      };
    })
  );
}
