// Why a record is in Review, who made it and when, and its lines.
import type { ReviewEntry } from '@loafbook/core/review/entries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney } from '@/state/books';
import { LeadCard, ListCard, ListRow, Notice } from '@/ui';

import { getUserName, joinDetails } from '../shared/names';
import { useDateFormat } from '../shared/useDateFormat';
import { describeStoredRecord } from '../sync/describeRecord';
import { describeReasons } from './describeReasons';
import { ENTRY_STATUS_STYLES } from './entryStatuses';
import { SettlementCaption } from './SettlementCaption';

export function EntryDetails({ entry }: { entry: ReviewEntry }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatInstant } = useDateFormat();
  const { subtitle, amount, lines = [] } = useBooks(describeStoredRecord, entry);
  const authorName = useBooks(getUserName, entry.userId);
  const reasons = useBooks(describeReasons, entry);
  const { status, settledAt, settledBy } = entry;
  return (
    <>
      <LeadCard
        color="yellow"
        overline={t(
          entry.rejection && entry.rejection.outcome !== 'accepted'
            ? 'review.notInBooks'
            : 'review.inBooks'
        )}
        {...(amount === undefined ? { title: subtitle } : { figure: formatMoney(amount) })}
        caption={joinDetails(authorName, formatInstant(entry.createdAt))}
      />
      <Notice
        status={ENTRY_STATUS_STYLES[status].status}
        title={t(`review.statuses.${status}`)}
        message={reasons.join('\n\n')}
      />
      {settledAt && settledBy && <SettlementCaption settledAt={settledAt} settledBy={settledBy} />}
      {lines.length > 0 && (
        <ListCard>
          {lines.map((line, index) => (
            <ListRow
              key={index}
              title={line.label}
              subtitle={line.detail ?? undefined}
              value={typeof line.amount === 'number' ? formatMoney(line.amount) : undefined}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
