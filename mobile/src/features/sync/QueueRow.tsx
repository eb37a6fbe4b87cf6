// One pending or rejected record.
import type { Instant } from '@loafbook/core/calendar';
import type { RefusalReason } from '@loafbook/core/records/refusal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney } from '@/state/books';
import { describeReason } from '@/state/records';
import { ListRow, StatusBadge, Text } from '@/ui';

import { useDateFormat } from '../shared/useDateFormat';
import { describeRecord } from './describeRecord';

export interface QueueEntry {
  id: string;
  type: string;
  data: unknown;
  at: Instant;
  /** Present when the server rejected the record. */
  reason?: RefusalReason;
}

export function QueueRow({ entry }: { entry: QueueEntry }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatInstant } = useDateFormat();
  const { title, subtitle, amount } = useBooks(describeRecord, entry.type, entry.data);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      value={amount === undefined ? undefined : formatMoney(amount)}
      valueCaption={formatInstant(entry.at)}
    >
      {entry.reason ? (
        <>
          <StatusBadge status="error" label={t('sync.queue.rejected')} />
          <Text variant="caption" color="red">
            {describeReason(entry.reason)}
          </Text>
        </>
      ) : (
        <StatusBadge status="info" icon="clock" label={t('sync.queue.pending')} />
      )}
    </ListRow>
  );
}
