// A Manager ticks a day's transfers and card payments against the bank.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/state/books';
import { Sheet } from '@/ui';

import { UnavailableSheet } from '../../shared/UnavailableSheet';
import { BankPaymentList } from './BankPaymentList';

export function BankCheckSheet(): ReactElement {
  const { t } = useTranslation();
  const canSupervise = usePermission('supervise');
  const title = t('cash.bank.title');
  if (!canSupervise) return <UnavailableSheet title={title} message={t('cash.managersOnly')} />;
  return (
    <Sheet title={title} isScrollable={false}>
      <BankPaymentList />
    </Sheet>
  );
}
