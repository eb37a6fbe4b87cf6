// Marks a count or adjustment that has not changed the stock yet.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '@/ui';

export function PendingBadge(): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge status="warning" icon="clock" label={t('movements.approvals.title')} />;
}
