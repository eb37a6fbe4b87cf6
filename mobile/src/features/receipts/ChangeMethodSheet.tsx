// Loads the sale whose payment method a Manager changes.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/state/books';

import { UnavailableSheet } from '../shared/UnavailableSheet';
import { ChangeMethodForm } from './ChangeMethodForm';
import { MissingSaleSheet } from './MissingSaleSheet';
import { useSale } from './useSale';

export function ChangeMethodSheet(): ReactElement {
  const { t } = useTranslation();
  const canSupervise = usePermission('supervise');
  const { saleId } = useLocalSearchParams<{ saleId: string }>();
  const { receipt, changeablePayments, history, status, retryLookup } = useSale(saleId);
  const [firstPayment, ...otherPayments] = changeablePayments;
  const title = t('receipts.changeMethod.title');
  if (!canSupervise) return <UnavailableSheet title={title} message={t('cash.managersOnly')} />;
  if (!receipt) return <MissingSaleSheet title={title} status={status} retryLookup={retryLookup} />;
  if (!firstPayment)
    return <UnavailableSheet title={title} message={t('receipts.changeMethod.unavailable')} />;
  return (
    <ChangeMethodForm
      sale={receipt.sale}
      initialPayments={[firstPayment, ...otherPayments]}
      history={history}
    />
  );
}
