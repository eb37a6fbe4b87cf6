// A link to the counts and adjustments awaiting approval, shown while there are any.
import { listPendingGroups } from '@loafbook/core/stock/differences';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { ListCard, ListRow } from '@/ui';

export function ApprovalsLink(): ReactElement | null {
  const { t } = useTranslation();
  const count = useBooks(listPendingGroups).length;
  if (count === 0) return null;
  return (
    <ListCard>
      <ListRow
        icon="clock"
        title={t('movements.approvals.title')}
        subtitle={t('movements.approvals.pendingCount', { count })}
        hasChevron
        onPress={() => router.push('/stock/approvals')}
      />
    </ListCard>
  );
}
