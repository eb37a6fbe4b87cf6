// Opens the member's shift with a float, then goes to the till.
import type { Money } from '@loafbook/core/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney } from '@/state/books';
import { useWorkingOutlet } from '@/state/outlets';
import { showToast } from '@/ui';

import { UnavailableSheet } from '../shared/UnavailableSheet';
import { useRecordSubmission } from '../shared/useRecordSubmission';
import { WorkingOutletField } from '../shared/WorkingOutletField';
import { CashCountSheet } from './CashCountSheet';

export function OpenShiftSheet(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const outlet = useWorkingOutlet('counter');
  const { submitFormRecord, errorMessage } = useRecordSubmission('shift.open');
  if (!outlet)
    return <UnavailableSheet title={t('cash.open.title')} message={t('cash.open.noOutlet')} />;

  const openShift = async (float: Money): Promise<void> => {
    const result = await submitFormRecord({ outletId: outlet.id, float });
    if (!result.ok) return;
    showToast(t('cash.open.saved', { amount: formatMoney(float) }));
    router.dismissTo('/till');
  };

  return (
    <CashCountSheet
      title={t('cash.open.title')}
      fieldLabel={t('cash.open.float')}
      hint={t('cash.open.hint')}
      submitLabel={t('cash.open.save')}
      errorMessage={errorMessage}
      onSubmit={openShift}
    >
      <WorkingOutletField scope="counter" />
    </CashCountSheet>
  );
}
