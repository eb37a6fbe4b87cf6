// The Owner's setting for the mailed summary of each day.
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatHour } from '@/features/dashboard/formatHour';
import { HomeRedirect } from '@/features/navigation/HomeRedirect';
import { SubmitFooter } from '@/features/shared/SubmitFooter';
import { useRecordSubmission } from '@/features/shared/useRecordSubmission';
import { useBakery, usePermission } from '@/state/books';
import { closeSheet, SelectField, Sheet, showToast, Toggle } from '@/ui';

const DEFAULT_HOUR = 21;
const PM_HOURS = Array.from({ length: 12 }, (_, index) => 12 + index);

export function SummaryMailSheet(): ReactElement {
  const { t } = useTranslation();
  const canManageBakery = usePermission('manageBakery');
  const { summaryHour: savedHour = null } = useBakery();
  const [summaryHour, setSummaryHour] = useState(savedHour);
  const { submitFormRecord, errorMessage } = useRecordSubmission('bakery.update');
  const isDirty = summaryHour !== savedHour;

  async function saveSetting(): Promise<void> {
    const result = await submitFormRecord({ summaryHour });
    if (!result.ok) return;
    showToast(t('losses.summaryMail.saved'));
    closeSheet();
  }

  if (!canManageBakery) return <HomeRedirect />;
  return (
    <Sheet
      title={t('losses.summaryMail.title')}
      isDirty={isDirty}
      footer={
        <SubmitFooter
          label={t('losses.summaryMail.save')}
          errorMessage={errorMessage}
          isDisabled={!isDirty}
          onPress={saveSetting}
        />
      }
    >
      <Toggle
        label={t('losses.summaryMail.toggle')}
        hint={t('losses.summaryMail.hint')}
        value={summaryHour !== null}
        onChange={(isEnabled) => setSummaryHour(isEnabled ? (savedHour ?? DEFAULT_HOUR) : null)}
      />
      {summaryHour !== null && (
        <SelectField
          label={t('losses.summaryMail.hour')}
          hint={t('losses.summaryMail.hourHint')}
          options={PM_HOURS.map((hour) => ({ value: String(hour), label: formatHour(hour) }))}
          value={String(summaryHour)}
          onChange={(value) => setSummaryHour(Number(value))}
        />
      )}
    </Sheet>
  );
}
