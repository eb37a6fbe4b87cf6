// One sale with its returns, from the device or the server.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import type { HistoryEntry } from '@loafbook/core/history/entries';
import { includeEntries, type ReferencedEntries } from '@loafbook/core/history/referencedEntries';
import {
  listChangeablePayments,
  type ChangeablePayment,
} from '@loafbook/core/sales/changePaymentMethod';
import { listReturnableProducts, type ReturnableProduct } from '@loafbook/core/sales/returnable';
import { MONEY_METHODS } from '@loafbook/core/sales/tables';
import { useMemo } from 'react';

import { useBooks } from '@/state/books';
import { useHistory, useHistoryEntry, type HistoryLookup } from '@/state/history';

import { selectReceipt, type Receipt } from './selectReceipt';

interface SaleView {
  receipt: Receipt | null;
  /** The products that still have units to return. */
  returnableProducts: ReturnableProduct[];
  changeablePayments: ChangeablePayment[];
}

interface SaleLookup extends SaleView, Pick<HistoryLookup<'sale'>, 'status' | 'retryLookup'> {
  returns: HistoryEntry<'sale'>[];
  /** The sale and its returns, for the device's check of a record that refers to them. */
  history: ReferencedEntries;
}

function selectIsHeld(books: Books, saleId: string): boolean {
  return books.getRow('sale', saleId) !== undefined;
}

function selectSaleView(deviceBooks: Books, saleId: string, history: ReferencedEntries): SaleView {
  const books = includeEntries(deviceBooks, history);
  return {
    receipt: selectReceipt(books, saleId),
    returnableProducts: listReturnableProducts(books, saleId).filter(
      ({ soldUnits, returnedUnits }) => returnedUnits < soldUnits
    ),
    changeablePayments: sortBy(listChangeablePayments(books, saleId), ({ method }) =>
      MONEY_METHODS.indexOf(method)
    ),
  };
}

/** A fetched sale is `complete` only with its earlier returns, which limit the next one. */
export function useSale(saleId: string): SaleLookup {
  const { entry, ...saleProgress } = useHistoryEntry('sale', saleId);
  const { entries: returns, status, loadMore } = useHistory('sale', { originalSaleId: saleId });
  const isHeld = useBooks(selectIsHeld, saleId);
  const history = useMemo(() => ({ sale: entry ? [entry, ...returns] : [] }), [entry, returns]);
  const view = useBooks(selectSaleView, saleId, history);
  // `retryLookup` fetches the next page of a partial list, as it does after a failure.
  const returnsProgress = {
    status: status === 'partial' ? 'failed' : status,
    retryLookup: loadMore,
  } as const;
  return { ...view, ...(entry && !isHeld ? returnsProgress : saleProgress), returns, history };
}
