// The differences of the count that was just saved.
import type { Books } from '@loafbook/core/books/books';
import { listDifferences, type Difference } from '@loafbook/core/stock/differences';
import type { AdjustmentRequest } from '@loafbook/core/stock/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Button, closeSheet, Sheet, StatusBadge, VirtualList } from '@/ui';

import { DifferenceRow } from '../approvals/DifferenceRow';
import { DifferencesCard } from '../approvals/DifferencesCard';
import { PendingBadge } from '../approvals/PendingBadge';
import { useStockOutlet } from '../useStockOutlet';

/** Follows the server's corrections, and keeps the lines of a long count that the device prunes. */
function selectDifferences(books: Books, savedRequests: AdjustmentRequest[]): Difference[] {
  const requests = savedRequests.map(
    (saved) => books.getRow('adjustmentRequest', saved.id) ?? saved
  );
  return listDifferences(books, requests);
}

export function CountResultSheet({ requests }: { requests: AdjustmentRequest[] }): ReactElement {
  const { t } = useTranslation();
  const outlet = useStockOutlet();
  const differences = useBooks(selectDifferences, requests);
  return (
    <Sheet
      title={t('movements.count.resultTitle')}
      overline={outlet.name}
      isScrollable={false}
      footer={<Button label={t('movements.count.done')} onPress={closeSheet} />}
    >
      <VirtualList
        items={differences}
        getKey={(difference) => difference.id}
        renderRow={(difference) => <DifferenceRow difference={difference} />}
        header={
          <>
            <DifferencesCard differences={differences} />
            {differences.some(({ status }) => status === 'pending') && <PendingBadge />}
            {differences.every(({ status }) => status === 'approved') && (
              <StatusBadge status="success" label={t('movements.count.applied')} />
            )}
          </>
        }
      />
    </Sheet>
  );
}
