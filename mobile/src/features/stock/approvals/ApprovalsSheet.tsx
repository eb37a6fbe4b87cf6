// Every count and adjustment awaiting approval, and the changes that were declined lately.
import { listDeclinedDifferences, listPendingGroups } from '@loafbook/core/stock/differences';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { EmptyState, ListCard, SectionHeading, Sheet, VirtualList } from '@/ui';

import { DifferenceRow } from './DifferenceRow';
import { RequestGroupRow } from './RequestGroupRow';

const MAX_DECLINED_COUNT = 20;

export function ApprovalsSheet(): ReactElement {
  const { t } = useTranslation();
  const groups = useBooks(listPendingGroups);
  const declinedDifferences = useBooks(listDeclinedDifferences).slice(0, MAX_DECLINED_COUNT);
  return (
    <Sheet title={t('movements.approvals.title')} isScrollable={false}>
      <VirtualList
        items={groups}
        getKey={(group) => group.recordId}
        renderRow={(group) => <RequestGroupRow group={group} />}
        empty={
          <EmptyState
            title={t('movements.approvals.emptyTitle')}
            message={t('movements.approvals.emptyMessage')}
          />
        }
        footer={
          declinedDifferences.length > 0 && (
            <>
              <SectionHeading>{t('movements.approvals.declinedLately')}</SectionHeading>
              <ListCard aria-label={t('movements.approvals.declinedLately')}>
                {declinedDifferences.map((difference) => (
                  <DifferenceRow key={difference.id} difference={difference} />
                ))}
              </ListCard>
            </>
          )
        }
      />
    </Sheet>
  );
}
