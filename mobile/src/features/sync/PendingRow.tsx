// A record that is waiting to be sent.
import type { RecordEnvelope } from '@loafbook/core/records/envelope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { getQueuedRecordTime } from '@/state/clock';
import { StatusBadge } from '@/ui';

import { useDateFormat } from '../shared/useDateFormat';
import { describeRecord } from './describeRecord';
import { RecordRow } from './RecordRow';

export function PendingRow({ record }: { record: RecordEnvelope }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const description = useBooks(describeRecord, record.type, record.data);
  return (
    <RecordRow description={description} caption={formatInstant(getQueuedRecordTime(record))}>
      <StatusBadge status="info" icon="clock" label={t('sync.queue.pending')} />
    </RecordRow>
  );
}
