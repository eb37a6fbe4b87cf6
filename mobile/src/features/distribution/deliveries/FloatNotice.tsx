// States the cash sent with a van's load, which its driver must hand in at the close.
import type { Dispatch } from '@loafbook/core/distribution/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney } from '@/state/books';
import { Notice } from '@/ui';

export function FloatNotice({ dispatch }: { dispatch: Dispatch }): ReactElement | null {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  if (!dispatch.float || dispatch.status === 'cancelled') return null;
  return <Notice message={t('deliveries.float', { amount: formatMoney(dispatch.float) })} />;
}
