// A Manager records what the route's `userId` paid back, or waives it, as `action` says.
import { getStaffAccount } from '@loafbook/core/cash/staffAccounts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, usePermission } from '@/state/books';

import { useCounterTill } from '../../sales/useTill';
import { getUserName } from '../../shared/names';
import { UnavailableSheet } from '../../shared/UnavailableSheet';
import { SettleDebtForm } from './SettleDebtForm';

export function SettleDebtSheet(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ userId?: string; action?: string }>();
  const { userId = '' } = params;
  const action = params.action === 'waiver' ? 'waiver' : 'repayment';
  const canSupervise = usePermission('supervise');
  const till = useCounterTill();
  const name = useBooks(getUserName, userId);
  const account = useBooks(getStaffAccount, userId);
  const title = t(`cash.settle.${action}.title`);
  if (!canSupervise) return <UnavailableSheet title={title} message={t('cash.managersOnly')} />;
  if (!name || !till) return <UnavailableSheet title={title} message={t('cash.notFound')} />;
  return <SettleDebtForm action={action} account={account} name={name} till={till} />;
}
