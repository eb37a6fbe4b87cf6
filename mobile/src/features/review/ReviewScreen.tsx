// Records from every device that await approval or need checking, and those settled lately.
import {
  countOpenRecords,
  listHeldGroups,
  listReviewEntries,
  listSettleableEntries,
} from '@loafbook/core/review/entries';
import { listPendingGroups } from '@loafbook/core/stock/differences';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useMember } from '@/state/books';
import { EmptyState, Screen, Segments, VirtualList } from '@/ui';

import { ListHeading } from '../shared/export/ListHeading';
import { ApprovalsSection } from '../stock/approvals/ApprovalsSection';
import { buildReviewCsv } from './buildReviewCsv';
import { CheckAllButton } from './CheckAllButton';
import { HeldGroupCard } from './HeldGroupCard';
import { ReviewRow } from './ReviewRow';

const LIST_NAMES = ['open', 'settled'] as const;

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('open');
  const entries = useBooks(listReviewEntries);
  const member = useMember();
  const settleableEntries = useBooks(listSettleableEntries, member);
  const heldGroups = useBooks(listHeldGroups);
  const pendingGroups = useBooks(listPendingGroups);
  const openCount = useBooks(countOpenRecords, member);
  const isOpenList = listName === 'open';
  const hasApprovals = isOpenList && pendingGroups.length > 0;

  return (
    <Screen
      title={t('review.title')}
      overline={t('review.openCount', { count: openCount })}
      isScrollable={false}
    >
      <VirtualList
        items={entries[listName]}
        getKey={(entry) => entry.id}
        renderRow={(entry) => <ReviewRow entry={entry} />}
        header={
          <>
            <Segments
              label={t('review.listLabel')}
              options={LIST_NAMES.map((value) => ({
                value,
                label: t(`review.lists.${value}.name`),
              }))}
              value={listName}
              onChange={setListName}
            />
            {hasApprovals && <ApprovalsSection groups={pendingGroups} />}
            {isOpenList &&
              heldGroups.map((group) => <HeldGroupCard key={group.userId} group={group} />)}
            {entries[listName].length > 0 && (
              <ListHeading
                label={t('exports.headings.newestFirst')}
                buildCsv={() => buildReviewCsv(entries[listName])}
              />
            )}
          </>
        }
        footer={isOpenList && <CheckAllButton entries={settleableEntries} />}
        empty={
          !hasApprovals && (
            <EmptyState
              title={t(`review.lists.${listName}.emptyTitle`)}
              message={t(`review.lists.${listName}.emptyMessage`)}
            />
          )
        }
      />
    </Screen>
  );
}
