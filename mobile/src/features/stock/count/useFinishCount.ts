// Checks, confirms and saves a count.
import type { AdjustmentRequest, Item } from '@loafbook/core/stock/tables';
import type { Outlet } from '@loafbook/core/team/tables';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/state/books';
import { requestConfirmation, showToast, useHaptics } from '@/ui';

import { parseEntry, type CountEntries } from './countEntries';
import { submitCount, type CountedLine } from './submitCount';

interface CountCallbacks {
  onInvalid: (item: Item) => void;
  onSaved: (requests: AdjustmentRequest[]) => void;
}

interface CountSubmission {
  finishCount: (items: Item[], entries: CountEntries) => Promise<void>;
  isSaving: boolean;
}

export function useFinishCount(
  outlet: Outlet,
  { onInvalid, onSaved }: CountCallbacks
): CountSubmission {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const canApprove = usePermission('supervise');
  const [isSaving, setIsSaving] = useState(false);

  function reportFailure(message: string): void {
    playHaptic('error');
    showToast(message, { status: 'error' });
  }

  function confirmCount(count: number): Promise<boolean> {
    return requestConfirmation({
      title: t('movements.count.confirm.title', { count }),
      message: t(`movements.count.confirm.${canApprove ? 'applies' : 'needsApproval'}`, {
        outlet: outlet.name,
      }),
      confirmLabel: t('movements.count.confirm.confirm'),
      cancelLabel: t('movements.count.confirm.cancel'),
    });
  }

  async function finishCount(items: Item[], entries: CountEntries): Promise<void> {
    const lines: CountedLine[] = [];
    for (const item of items) {
      const entry = entries[item.id];
      if (!entry) continue;
      const { success, data: countedQty } = parseEntry(item, entry);
      if (!success) {
        onInvalid(item);
        return reportFailure(t('movements.count.invalidLine', { name: item.name }));
      }
      lines.push({ itemId: item.id, countedQty, entry });
    }
    if (lines.length === 0) return reportFailure(t('movements.count.nothingCounted'));
    if (!(await confirmCount(lines.length))) return;

    setIsSaving(true);
    const result = await submitCount(outlet.id, lines);
    setIsSaving(false);
    if (!result.ok) return reportFailure(result.message);
    playHaptic('success');
    onSaved(result.requests);
  }

  return { finishCount, isSaving };
}
