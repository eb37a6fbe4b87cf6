// A Manager replaces the count of a closed shift.
import type { Money } from '@loafbook/core/money';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useFormatMoney, usePermission } from '@/state/books';
import { useHistoryEntry } from '@/state/history';
import { closeSheet, showToast } from '@/ui';

import { getUserName } from '../shared/names';
import { UnavailableSheet } from '../shared/UnavailableSheet';
import { useRecordSubmission } from '../shared/useRecordSubmission';
import { CashCountSheet } from './CashCountSheet';
import { MissingEntrySheet } from './MissingEntrySheet';

export function CorrectCountSheet(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const canSupervise = usePermission('supervise');
  const { shiftId } = useLocalSearchParams<{ shiftId: string }>();
  const { entry, ...lookup } = useHistoryEntry('shift', shiftId);
  const name = useBooks(getUserName, entry?.row.userId ?? '');
  const { submitFormRecord, errorMessage } = useRecordSubmission('shift.correct');
  const title = t('cash.correct.title');
  if (!canSupervise) return <UnavailableSheet title={title} message={t('cash.managersOnly')} />;
  if (!entry || entry.row.countedCash === null) {
    return <MissingEntrySheet title={title} {...lookup} />;
  }

  const correctCount = async (countedCash: Money): Promise<void> => {
    const result = await submitFormRecord(
      { shiftId, countedCash },
      { history: { shift: [entry] } }
    );
    if (!result.ok) return;
    showToast(t('cash.correct.saved', { amount: formatMoney(countedCash) }));
    closeSheet();
  };

  return (
    <CashCountSheet
      title={title}
      fieldLabel={t('cash.close.counted')}
      hint={t('cash.correct.hint', { name, amount: formatMoney(entry.row.countedCash) })}
      submitLabel={t('cash.close.save')}
      errorMessage={errorMessage}
      onSubmit={correctCount}
    />
  );
}
