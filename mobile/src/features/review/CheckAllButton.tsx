// Settles every flagged entry at once, since one outage can flag a day's sales. Overrides stay open.
import type { ReviewEntry } from '@loafbook/core/review/entries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, requestConfirmation } from '@/ui';

import { useSettlement } from './useSettlement';

export function CheckAllButton({ entries }: { entries: ReviewEntry[] }): ReactElement | null {
  const { t } = useTranslation();
  const { settleFlags, isSaving, errorMessage } = useSettlement();
  const flaggedEntries = entries.filter((entry) => entry.status === 'flagged');
  if (flaggedEntries.length < 2) return null;

  async function settleAll(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('review.checkAll.title', { count: flaggedEntries.length }),
      message: t('review.checkAll.message'),
      confirmLabel: t('review.actions.settle'),
    });
    if (isConfirmed) await settleFlags(flaggedEntries.flatMap((entry) => entry.flags));
  }

  return (
    <>
      {errorMessage && <Notice status="error" message={errorMessage} />}
      <Button
        label={t('review.checkAll.button')}
        variant="secondary"
        icon="check"
        isLoading={isSaving}
        onPress={settleAll}
      />
    </>
  );
}
