// Replaces a sheet whose shift or payment is still loading or cannot be found.
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/ui';

import { MissingEntryNotice } from '../shared/history/MissingEntryNotice';

interface MissingEntrySheetProps extends Pick<
  ComponentProps<typeof MissingEntryNotice>,
  'status' | 'retryLookup'
> {
  title: string;
}

export function MissingEntrySheet({ title, ...lookup }: MissingEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title}>
      <MissingEntryNotice {...lookup} notFoundMessage={t('cash.notFound')} />
    </Sheet>
  );
}
