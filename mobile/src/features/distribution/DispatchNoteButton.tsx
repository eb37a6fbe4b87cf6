// Exports the dispatch note of a van's load or a shop's delivery as a PDF.
import { getLocalDay } from '@loafbook/core/calendar';
import type { Dispatch } from '@loafbook/core/distribution/tables';
import { formatExactQuantity } from '@loafbook/core/stock/entryUnits';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PdfFigures, PdfTable } from '@/device/pdf/pdfDocument';
import { getBooks, useBakery, useFormatMoney } from '@/state/books';

import { getRowName, getUserName } from '../shared/names';
import { ExportButton } from '../shared/export/ExportButton';
import type { PdfContent } from '../shared/export/exportFiles';
import { useDateFormat } from '../shared/useDateFormat';

const COLUMNS = [
  { name: 'item', flex: 2 },
  { name: 'sent', flex: 1, align: 'right' },
  { name: 'counted', flex: 1, align: 'right' },
] as const;

interface DispatchNoteButtonProps extends Omit<
  ComponentProps<typeof ExportButton>,
  'buildContent'
> {
  dispatch: Dispatch;
}

export function DispatchNoteButton({
  dispatch,
  ...buttonProps
}: DispatchNoteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useBakery();
  const formatMoney = useFormatMoney();
  const { formatFullInstant } = useDateFormat();

  function buildFigures(): PdfFigures {
    const books = getBooks();
    const { fromOutletId, toOutletId, driverMemberId, float } = dispatch;
    const figures = [
      { label: t('dispatchNote.from'), value: getRowName(books, 'outlet', fromOutletId) },
      { label: t('dispatchNote.to'), value: getRowName(books, 'outlet', toOutletId) },
    ];
    if (driverMemberId)
      figures.push({
        label: t('dispatchNote.driver'),
        value: getRowName(books, 'member', driverMemberId),
      });
    if (float) figures.push({ label: t('dispatchNote.float'), value: formatMoney(float) });
    return { type: 'figures', figures };
  }

  function buildTable(): PdfTable {
    return {
      type: 'table',
      columns: COLUMNS.map(({ name, ...layout }) => ({
        ...layout,
        header: t(`dispatchNote.columns.${name}`),
      })),
      rows: dispatch.lines.map((line) => [
        line.name,
        formatExactQuantity(line.qty, line),
        line.acceptedQty === null ? '' : formatExactQuantity(line.acceptedQty, line),
      ]),
    };
  }

  function describeDecision(): string {
    const { status, decidedBy, decidedAt } = dispatch;
    if (status === 'sent' || !decidedBy || !decidedAt) return t('dispatchNote.signature');
    return t(`dispatchNote.decisions.${status}`, {
      name: getUserName(getBooks(), decidedBy),
      time: formatFullInstant(decidedAt),
    });
  }

  function buildContent(): PdfContent {
    const books = getBooks();
    return {
      title: t('dispatchNote.title', { name: getRowName(books, 'outlet', dispatch.toOutletId) }),
      subtitle: t('dispatchNote.sentBy', {
        name: getUserName(books, dispatch.sentBy),
        time: formatFullInstant(dispatch.sentAt),
      }),
      day: getLocalDay(dispatch.sentAt, timeZone),
      blocks: [buildFigures(), buildTable(), { type: 'text', text: describeDecision() }],
    };
  }

  return (
    <ExportButton
      label={t('dispatchNote.button')}
      variant="secondary"
      {...buttonProps}
      buildPdf={buildContent}
    />
  );
}
