// Answers "where did my money go?": the period's losses, ranked by cause or by person.
import {
  buildLossReport,
  calculateLossRate,
  LOSS_GROUP_FIELDS,
  LOSS_RATE_BASE,
  type LossGroupField,
} from '@loafbook/core/finance/lossReport';
import { buildProfitReport } from '@loafbook/core/finance/profitReport';
import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { mergeCoverage, useOfflineMessage } from '@/features/reports/freshness';
import { FreshnessNotice } from '@/features/reports/FreshnessNotice';
import { ScopeBar } from '@/features/reports/ScopeBar';
import { useReportScope } from '@/features/reports/useReportScope';
import { ExportButton } from '@/features/shared/export/ExportButton';
import type { PdfContent } from '@/features/shared/export/exportFiles';
import { useOutletHeader } from '@/features/shared/useOutletHeader';
import { useBooks, useFormatMoney, usePermission, useToday } from '@/state/books';
import { useTotals } from '@/state/totals';
import { EmptyState, IconButton, LeadCard, Segments, Sheet, Text } from '@/ui';

import { buildLossBlocks } from './buildLossBlocks';
import { buildLossCsvRows } from './buildLossCsvRows';
import { LossRanking } from './LossRanking';
import { selectLossRows } from './lossRows';
import { SummaryMailRow } from './SummaryMailRow';

export function LossesSheet(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const today = useToday();
  const canManageBakery = usePermission('manageBakery');
  const offlineMessage = useOfflineMessage();
  const [groupField, setGroupField] = useState<LossGroupField>('cause');
  const { scope, setScope, scopeLabel } = useReportScope();
  const { outletLabel, titleAction, outletPicker } = useOutletHeader({
    outletId: scope.outletId,
    onChange: (outletId) => setScope({ ...scope, outletId }),
  });

  const lossTotals = useTotals('lossTotal', scope, LOSS_GROUP_FIELDS);
  const dailyTotals = useTotals('dailyTotal', scope);
  const coverage = mergeCoverage(lossTotals, dailyTotals);
  const report = useMemo(() => buildLossReport(lossTotals.sums), [lossTotals.sums]);
  const rows = useBooks(selectLossRows, report);
  const { total } = report;
  const { revenue } = buildProfitReport(dailyTotals.sums);
  const rate = calculateLossRate(total, revenue);
  const isComplete = coverage.status === 'complete';
  const hasLosses = rows.cause.length > 0;
  const isToday = scope.from === today && scope.to === today;

  function buildPdfContent(): PdfContent {
    const blocks = buildLossBlocks({ rows, total, revenue }, formatMoney);
    if (offlineMessage) blocks.push({ type: 'text', text: offlineMessage });
    return { title: t('losses.title'), subtitle: scopeLabel, day: scope.to, blocks };
  }

  return (
    <Sheet
      title={t('losses.title')}
      overline={outletLabel ?? t('navigation.modules.reports')}
      titleAction={titleAction}
      actions={
        <IconButton
          icon="help-circle"
          shape="circle"
          label={t('losses.openHelp')}
          onPress={() => router.push('/help/losses')}
        />
      }
    >
      {outletPicker}
      <ScopeBar scope={scope} onChange={setScope} />
      <FreshnessNotice
        scope={scope}
        coverage={coverage}
        onNarrow={(range) => setScope({ ...scope, ...range })}
      />
      {isComplete && !hasLosses && (
        <EmptyState title={t('losses.empty.title')} message={t('losses.empty.message')} />
      )}
      {isComplete && hasLosses && (
        <>
          <LeadCard
            color={total > 0 ? 'orange' : undefined}
            overline={
              total < 0 ? t('losses.recovered') : t(isToday ? 'losses.lostToday' : 'losses.lost')
            }
            figure={formatMoney(total)}
            caption={
              rate
                ? t('losses.rate', { rate: formatMoney(rate), base: formatMoney(LOSS_RATE_BASE) })
                : undefined
            }
          />
          <Segments
            label={t('losses.groupBy.label')}
            options={LOSS_GROUP_FIELDS.map((value) => ({
              value,
              label: t(`losses.groupBy.${value}`),
            }))}
            value={groupField}
            onChange={setGroupField}
          />
          {groupField === 'userId' && (
            <Text variant="caption" color="secondary">
              {t('losses.personNote')}
            </Text>
          )}
          <LossRanking
            rows={rows[groupField]}
            onOpen={(key) =>
              router.push({
                pathname: '/reports/losses/list',
                params: { ...scope, [groupField]: key },
              })
            }
          />
          <ExportButton
            variant="secondary"
            buildPdf={buildPdfContent}
            buildCsv={() => ({
              title: t('losses.title'),
              day: scope.to,
              rows: buildLossCsvRows(report),
              warning: offlineMessage ?? undefined,
            })}
          />
        </>
      )}
      {canManageBakery && <SummaryMailRow />}
    </Sheet>
  );
}
