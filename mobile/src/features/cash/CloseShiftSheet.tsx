// Closes a shift with a blind count, then shows the result.
import type { Money } from '@loafbook/core/money';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/ui';

import { useRecordSubmission } from '../shared/useRecordSubmission';
import { CashCountSheet } from './CashCountSheet';

export function CloseShiftSheet(): ReactElement {
  const { t } = useTranslation();
  const { shiftId } = useLocalSearchParams<{ shiftId: string }>();
  const { submitFormRecord, errorMessage } = useRecordSubmission('shift.close');

  async function closeShift(countedCash: Money): Promise<void> {
    const result = await submitFormRecord({ shiftId, countedCash });
    // Returns to the shift's sheet if it is beneath this one, and otherwise replaces this one.
    if (result.ok) router.dismissTo(`/shift/${shiftId}`);
  }

  return (
    <CashCountSheet
      title={t('cash.close.title')}
      fieldLabel={t('cash.close.counted')}
      hint={t('cash.close.hint')}
      submitLabel={t('cash.close.save')}
      errorMessage={errorMessage}
      onSubmit={closeShift}
    >
      <Notice message={t('cash.close.blind')} />
    </CashCountSheet>
  );
}
