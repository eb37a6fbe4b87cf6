// Shares a closed shift's result and cash summary as text.
import type { Shift } from '@loafbook/core/cash/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getBooks, useFormatMoney } from '@/state/books';
import { IconButton } from '@/ui';

import { getUserName, joinDetails } from '../shared/names';
import { shareMessage } from '../shared/shareMessage';
import { useDateFormat } from '../shared/useDateFormat';
import { getCountResult, selectOutletName } from './shiftDetails';
import { listSummaryLines } from './summaryLines';

export function ShareShiftButton({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatFullInstant } = useDateFormat();

  async function shareSummary(): Promise<void> {
    const books = getBooks();
    const { outcome, difference } = getCountResult(shift);
    const text = [
      joinDetails(
        selectOutletName(books, shift),
        getUserName(books, shift.userId),
        formatFullInstant(shift.openedAt)
      ),
      t(`cash.outcome.${outcome}`, { amount: formatMoney(difference) }),
      ...listSummaryLines(shift).map(([name, amount]) =>
        t('cash.share.line', { label: t(`cash.tally.${name}`), amount: formatMoney(amount) })
      ),
    ].join('\n');
    await shareMessage(text, { copied: t('cash.share.copied'), failed: t('cash.share.failed') });
  }

  return <IconButton icon="share-2" label={t('cash.share.label')} onPress={shareSummary} />;
}
