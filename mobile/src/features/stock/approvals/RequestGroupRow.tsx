// A count or adjustment in a list of those awaiting approval.
import { sumDifferences, type RequestGroup } from '@loafbook/core/stock/differences';
import { formatQuantityChange } from '@loafbook/core/stock/entryUnits';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getUserName, joinDetails } from '@/features/shared/names';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { RecordRow } from '@/features/sync/RecordRow';
import { useBooks } from '@/state/books';

import { PendingBadge } from './PendingBadge';

export function RequestGroupRow({ group }: { group: RequestGroup }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const authorName = useBooks(getUserName, group.userId);
  const { value } = sumDifferences(group.differences);
  const changes = group.differences
    .filter(({ qty }) => qty !== 0)
    .map(({ item, qty }) => `${item.name} ${formatQuantityChange(qty, item)}`);
  return (
    <RecordRow
      description={{
        title: t(`movements.approvals.types.${group.type}`),
        subtitle: changes.join(', ') || t('movements.differences.allMatch'),
        amount: value === 0 ? undefined : value,
      }}
      caption={joinDetails(authorName, formatInstant(group.createdAt))}
      onPress={() => router.push(`/stock/approvals/${group.recordId}`)}
    >
      <PendingBadge />
    </RecordRow>
  );
}
