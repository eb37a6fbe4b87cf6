// Refused, held, flagged and overridden records from every device, and those settled lately.
import { listHeldGroups, listReviewEntries } from '@loafbook/core/review/entries';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { EmptyState, Screen, Segments, VirtualList } from '@/ui';

import { CheckAllButton } from './CheckAllButton';
import { HeldGroupCard } from './HeldGroupCard';
import { ReviewRow } from './ReviewRow';

const LIST_NAMES = ['open', 'settled'] as const;

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('open');
  const entries = useBooks(listReviewEntries);
  const heldGroups = useBooks(listHeldGroups);
  const isOpenList = listName === 'open';

  return (
    <Screen
      title={t('review.title')}
      overline={t('review.openCount', { count: entries.open.length })}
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
            {isOpenList &&
              heldGroups.map((group) => <HeldGroupCard key={group.userId} group={group} />)}
          </>
        }
        footer={isOpenList && <CheckAllButton entries={entries.open} />}
        empty={
          <EmptyState
            title={t(`review.lists.${listName}.emptyTitle`)}
            message={t(`review.lists.${listName}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
