// Loads the payment that a Manager marks as never arrived.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/state/books';
import { useHistoryEntry } from '@/state/history';

import { UnavailableSheet } from '../../shared/UnavailableSheet';
import { MissingEntrySheet } from '../MissingEntrySheet';
import { UnreceivedPaymentForm } from './UnreceivedPaymentForm';

export function UnreceivedPaymentSheet(): ReactElement {
  const { t } = useTranslation();
  const canSupervise = usePermission('supervise');
  const { paymentId } = useLocalSearchParams<{ paymentId: string }>();
  const { entry, ...lookup } = useHistoryEntry('payment', paymentId);
  const title = t('cash.bank.unreceived');
  if (!canSupervise) return <UnavailableSheet title={title} message={t('cash.managersOnly')} />;
  if (entry) return <UnreceivedPaymentForm entry={entry} />;
  return <MissingEntrySheet title={title} {...lookup} />;
}
