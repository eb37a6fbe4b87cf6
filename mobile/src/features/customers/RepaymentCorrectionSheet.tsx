// Loads the repayment that a Manager corrects or removes.
import type { Books } from '@loafbook/core/books/books';
import type { CustomerEntry } from '@loafbook/core/customers/tables';
import { isVoidableRepayment, type RepaymentEntry } from '@loafbook/core/customers/voidRepayment';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getBooks, usePermission } from '@/state/books';
import { useHistoryEntry } from '@/state/history';

import { MissingEntrySheet } from '../cash/MissingEntrySheet';
import { UnavailableSheet } from '../shared/UnavailableSheet';
import { RepaymentCorrectionForm } from './RepaymentCorrectionForm';

function selectRepayment(books: Books, row?: CustomerEntry): RepaymentEntry | undefined {
  return row && isVoidableRepayment(books, row) ? row : undefined;
}

export function RepaymentCorrectionSheet(): ReactElement {
  const { t } = useTranslation();
  const canSupervise = usePermission('supervise');
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const { entry, ...lookup } = useHistoryEntry('customerEntry', entryId);
  const row = entry?.row;
  // A subscription to the books would unmount the form as soon as it saves.
  const repayment = useMemo(() => selectRepayment(getBooks(), row), [row]);
  const title = t('customers.correction.title');
  if (!canSupervise)
    return <UnavailableSheet title={title} message={t('customers.correction.forbidden')} />;
  if (!entry) return <MissingEntrySheet title={title} {...lookup} />;
  if (!repayment)
    return <UnavailableSheet title={title} message={t('refusals.repayment_voided')} />;
  return <RepaymentCorrectionForm repayment={repayment} />;
}
