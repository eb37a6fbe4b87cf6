// One table of a report as a card of rows. A long table is revealed a page at a time.
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/features/shared/names';
import { useBakery } from '@/state/books';
import { Button, FigureRow, HorizontalBar, ListCard, SectionHeading } from '@/ui';

import { formatReportValue, type ReportRow, type ReportTable } from './report';
import { openReportLink } from './reportLinks';

const PAGE_SIZE = 24;
const FULL_PERMILLE = 1000;

export function ReportTableCard({ table }: { table: ReportTable }): ReactElement {
  const { labelHeader, valueColumn, detailColumns = [], rows, kind } = table;
  const { t } = useTranslation();
  const { currency } = useBakery();
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const visibleRows = rows.slice(0, rowLimit);
  const values = visibleRows.map(({ value }) => value);
  // A rate's bar is scaled to 100%, so that the best of several low yields does not look full.
  if (valueColumn.format === 'permille') values.push(FULL_PERMILLE);
  const formatValue = (value: number): string =>
    formatReportValue(value, valueColumn.format, currency);

  function describeDetails({ details }: ReportRow): string {
    const parts = detailColumns.map(({ header, format }, index) => {
      const value = details?.[index] ?? null;
      return (
        value !== null &&
        t('reports.detail', { header, value: formatReportValue(value, format, currency) })
      );
    });
    return joinDetails(...parts);
  }

  function renderRow(row: ReportRow): ReactElement {
    const { key, label, value, previous, link, isTotal } = row;
    return (
      <FigureRow
        key={key}
        label={label}
        isEmphasized={isTotal ?? kind === 'ranking'}
        figure={formatValue(value)}
        details={describeDetails(row)}
        figureCaption={
          previous === undefined
            ? undefined
            : t('reports.comparison.row', { value: formatValue(previous) })
        }
        hasChevronSpace={visibleRows.some((other) => other.link)}
        onPress={link && (() => openReportLink(link))}
      >
        {kind === 'ranking' && <HorizontalBar value={value} values={values} />}
      </FigureRow>
    );
  }

  return (
    <>
      {!table.viewLabel && <SectionHeading>{labelHeader}</SectionHeading>}
      <ListCard aria-label={labelHeader}>{visibleRows.map(renderRow)}</ListCard>
      {rows.length > rowLimit && (
        <Button
          variant="secondary"
          label={t('reports.showMore')}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </>
  );
}
