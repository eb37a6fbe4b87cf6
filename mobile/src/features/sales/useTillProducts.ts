import { listTillProducts } from '@loafbook/core/sales/products';
import type { Item } from '@loafbook/core/stock/tables';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { getBooks, useBooks } from '@/state/books';

function listProductIds(): string[] {
  return listTillProducts(getBooks()).map((product) => product.id);
}

/** Sorts only when the till gains focus, so that a change from another device moves no tile. */
export function useTillProducts(): Item[] {
  const [pinnedIds, setPinnedIds] = useState(listProductIds);
  useFocusEffect(
    useCallback(() => {
      const productIds = listProductIds();
      setPinnedIds((currentIds) => (shallow(currentIds, productIds) ? currentIds : productIds));
    }, [])
  );
  return useBooks(listTillProducts, pinnedIds);
}
