// Replaces a sale's sheet while the sale is loading, or when it cannot be loaded.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryLookup } from '@/state/history';
import { Notice, Sheet, Spinner } from '@/ui';

interface MissingSaleSheetProps extends Pick<HistoryLookup<'sale'>, 'status' | 'retryLookup'> {
  title: string;
}

export function MissingSaleSheet({
  title,
  status,
  retryLookup,
}: MissingSaleSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title}>
      {status === 'loading' ? (
        <Spinner />
      ) : (
        <Notice
          status="warning"
          message={t(`receipts.missing.${status}`)}
          action={
            status === 'failed' ? { label: t('history.retry'), onPress: retryLookup } : undefined
          }
        />
      )}
    </Sheet>
  );
}
