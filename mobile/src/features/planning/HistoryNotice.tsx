// Says why the plan lacks the older sales history, if it does.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/ui';

import type { SalesHistory } from './useSalesHistory';

export function HistoryNotice({ status }: Pick<SalesHistory, 'status'>): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'loading') return <Notice message={t('planning.history.loading')} />;
  if (status !== 'unavailable') return null;
  return <Notice status="warning" message={t('planning.history.unavailable')} />;
}
