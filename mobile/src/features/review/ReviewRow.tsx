// One entry of Review's list.
import { canSettleEntry, isOpen, type ReviewEntry } from '@loafbook/core/review/entries';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useMember } from '@/state/books';
import { StatusBadge, Text } from '@/ui';

import { getUserName, joinDetails } from '../shared/names';
import { useDateFormat } from '../shared/useDateFormat';
import { describeStoredRecord } from '../sync/describeRecord';
import { RecordRow } from '../sync/RecordRow';
import { describeReasons } from './describeReasons';
import { ENTRY_STATUS_STYLES } from './entryStatuses';
import { SettlementCaption } from './SettlementCaption';

export function ReviewRow({ entry }: { entry: ReviewEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const description = useBooks(describeStoredRecord, entry);
  const authorName = useBooks(getUserName, entry.userId);
  const reasons = useBooks(describeReasons, entry);
  const member = useMember();
  const { status, settledAt, settledBy } = entry;
  return (
    <RecordRow
      description={description}
      caption={joinDetails(authorName, formatInstant(entry.createdAt))}
      onPress={() => router.navigate(`/review/${entry.id}`)}
    >
      <StatusBadge {...ENTRY_STATUS_STYLES[status]} label={t(`review.statuses.${status}`)} />
      {settledAt && settledBy ? (
        <SettlementCaption settledAt={settledAt} settledBy={settledBy} />
      ) : (
        <Text variant="caption" numberOfLines={2}>
          {reasons.join(' ')}
        </Text>
      )}
      {isOpen(entry) && !canSettleEntry(member, entry) && (
        <Text variant="captionBold">{t('review.own.title')}</Text>
      )}
    </RecordRow>
  );
}
