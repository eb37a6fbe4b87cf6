// Says why `useHistoryEntry` has no entry to show.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryStatus } from '@/state/history';
import { Notice, Spinner } from '@/ui';

interface MissingEntryNoticeProps {
  status: Exclude<HistoryStatus, 'partial'>;
  retryLookup: () => void;
  notFoundMessage: string;
}

export function MissingEntryNotice({
  status,
  retryLookup,
  notFoundMessage,
}: MissingEntryNoticeProps): ReactElement {
  const { t } = useTranslation();
  if (status === 'loading') return <Spinner />;
  return (
    <Notice
      status="warning"
      message={status === 'complete' ? notFoundMessage : t(`history.entry.${status}`)}
      action={status === 'failed' ? { label: t('history.retry'), onPress: retryLookup } : undefined}
    />
  );
}
