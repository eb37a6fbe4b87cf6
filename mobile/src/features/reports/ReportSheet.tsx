// Any report, with its scope and export. It shows no figure for a range with a missing day.
import { calculatePermille } from '@loafbook/core/finance/breakdowns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/features/shared/names';
import { ExportButton } from '@/features/shared/export/ExportButton';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useOutletHeader } from '@/features/shared/useOutletHeader';
import { useBakery, useToday } from '@/state/books';
import { EmptyState, Sheet } from '@/ui';

import { buildCsvRows } from './buildCsvRows';
import { buildPdfBlocks } from './buildPdfBlocks';
import { useOfflineMessage } from './freshness';
import { FreshnessNotice } from './FreshnessNotice';
import {
  addComparison,
  formatReportValue,
  type Report,
  type ReportName,
  type ReportResult,
} from './report';
import { ReportBody } from './ReportBody';
import { ScopeBar } from './ScopeBar';
import { useReportScope } from './useReportScope';

interface ReportSheetProps {
  name: ReportName;
  current: ReportResult;
  previous: ReportResult;
}

function getUnscopedPart({ lead, tables }: Report): Report | null {
  return lead.isUnscoped ? { lead, tables: tables.filter((table) => table.isUnscoped) } : null;
}

function getCompleteReport(
  { report, coverage }: ReportResult,
  previous: ReportResult
): Report | null {
  if (!report) return null;
  if (coverage.status !== 'complete') return getUnscopedPart(report);
  return previous.coverage.status === 'complete' ? addComparison(report, previous.report) : report;
}

export function ReportSheet({ name, current, previous }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { currency } = useBakery();
  const { formatDayRange } = useDateFormat();
  const { scope, previousScope, setScope, scopeLabel } = useReportScope();
  const { outletLabel, titleAction, outletPicker } = useOutletHeader({
    outletId: scope.outletId,
    onChange: (outletId) => setScope({ ...scope, outletId }),
  });
  const offlineMessage = useOfflineMessage();
  const title = t(`reports.list.${name}.title`);
  const report = getCompleteReport(current, previous);

  function describeComparison({ lead }: Report): string | null {
    if (lead.isUnscoped) return null;
    if (previous.coverage.status === 'unavailable') return t('reports.comparison.unavailable');
    if (lead.previous === undefined) return null;
    // A period that is still running would always seem to be behind a finished one.
    const isComparable = scope.to < today && lead.format !== 'permille';
    // A percentage change to or from a negative figure is meaningless.
    const hasNegativeValue = lead.value < 0 || lead.previous < 0;
    const change =
      isComparable && !hasNegativeValue
        ? calculatePermille(lead.value - lead.previous, lead.previous)
        : null;
    return joinDetails(
      change
        ? t(change > 0 ? 'reports.comparison.up' : 'reports.comparison.down', {
            percent: formatReportValue(Math.abs(change), 'permille', currency),
          })
        : null,
      t('reports.comparison.lead', {
        value: formatReportValue(lead.previous, lead.format, currency),
        days: formatDayRange(previousScope),
      })
    );
  }
  const comparison = report && describeComparison(report);

  return (
    <Sheet
      title={title}
      overline={outletLabel ?? t('navigation.modules.reports')}
      titleAction={titleAction}
      footer={
        report && (
          <ExportButton
            variant="secondary"
            buildCsv={() => ({
              title,
              day: scope.to,
              rows: buildCsvRows(report),
              warning: offlineMessage ?? undefined,
            })}
            buildPdf={() => ({
              title,
              subtitle: scopeLabel,
              day: scope.to,
              isLandscape: name === 'drivers',
              blocks: buildPdfBlocks(report, currency, [comparison, offlineMessage]),
            })}
          />
        )
      }
    >
      {outletPicker}
      <ScopeBar scope={scope} onChange={setScope} />
      <FreshnessNotice
        scope={scope}
        coverage={current.coverage}
        onNarrow={(range) => setScope({ ...scope, ...range })}
      />
      {report && <ReportBody report={report} comparison={comparison} />}
      {!report && current.coverage.status === 'complete' && (
        <EmptyState
          title={t('reports.empty.title')}
          message={t(name === 'debts' ? 'reports.debts.empty' : 'reports.empty.message')}
        />
      )}
    </Sheet>
  );
}
