// Saves a Manager's decision on the lines of a count or adjustment.
import type { Difference } from '@loafbook/core/stock/differences';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { submitWithOverride } from '@/features/override/submitWithOverride';
import { requestConfirmation, showToast, useHaptics } from '@/ui';

export type DecisionStatus = 'approved' | 'declined';

interface Decision {
  /** Resolves to whether the decision was saved. Declining asks first. */
  submitDecision: (status: DecisionStatus, differences: Difference[]) => Promise<boolean>;
  errorMessage: string | null;
}

export function useDecision(): Decision {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function confirmDecline(differences: Difference[]): Promise<boolean> {
    return requestConfirmation({
      title: t('movements.approvals.confirmDecline.title', {
        count: differences.length,
        name: differences[0]?.item.name,
      }),
      message: t('movements.approvals.confirmDecline.message'),
      confirmLabel: t('movements.approvals.confirmDecline.confirm'),
      isDestructive: true,
    });
  }

  return {
    errorMessage,
    async submitDecision(status, differences) {
      if (status === 'declined' && !(await confirmDecline(differences))) return false;
      const requestIds = differences.map(({ id }) => id);
      const result = await submitWithOverride('stock.decide', { requestIds, status });
      setErrorMessage(result.ok ? null : result.message);
      playHaptic(result.ok ? 'success' : 'error');
      if (result.ok) showToast(t(`movements.approvals.decided.${status}`));
      return result.ok;
    },
  };
}
