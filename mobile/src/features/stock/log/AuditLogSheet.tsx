// Every movement of stock, read-only: the device's at once, and older ones from the server.
import { findLateMovementIds } from '@loafbook/core/stock/auditLog';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryFooter } from '@/features/shared/history/HistoryFooter';
import { HistoryOfflineNotice } from '@/features/shared/history/HistoryOfflineNotice';
import { ExportButton } from '@/features/shared/export/ExportButton';
import { useHistory } from '@/state/history';
import { EmptyState, Notice, Sheet, VirtualList } from '@/ui';

import { MovementRow } from '../MovementRow';
import { AuditLogFilters } from './AuditLogFilters';
import { buildAuditLogCsv } from './buildAuditLogCsv';
import { useAuditLogFilter } from './useAuditLogFilter';
import { useAuditLogPdf } from './useAuditLogPdf';

export function AuditLogSheet(): ReactElement {
  const { t } = useTranslation();
  const logFilter = useAuditLogFilter();
  const { entries, ...progress } = useHistory('movement', logFilter.filter);
  const buildPdfContent = useAuditLogPdf(logFilter.filter);
  const lateIds = useMemo(() => findLateMovementIds(entries.map(({ row }) => row)), [entries]);

  const emptyState = logFilter.isFiltered ? (
    <Notice message={t('auditLog.noMatches')} />
  ) : (
    <EmptyState
      drawing="sack"
      title={t('auditLog.emptyTitle')}
      message={t('auditLog.emptyMessage')}
      action={{ label: t('stock.receive.title'), onPress: () => router.push('/stock/receive') }}
    />
  );

  return (
    <Sheet
      title={t('stock.log.title')}
      overline={t('auditLog.overline')}
      isScrollable={false}
      footer={
        entries.length > 0 && (
          <ExportButton
            variant="secondary"
            buildPdf={buildPdfContent}
            buildCsv={() => buildAuditLogCsv(logFilter.filter)}
          />
        )
      }
    >
      <VirtualList
        items={entries}
        getKey={({ row }) => row.id}
        renderRow={({ row }) => <MovementRow movement={row} isLate={lateIds.has(row.id)} />}
        header={
          <>
            <AuditLogFilters {...logFilter} />
            {logFilter.isInvalid && (
              <Notice status="warning" message={t('auditLog.invalidFilter')} />
            )}
            <HistoryOfflineNotice {...progress} />
          </>
        }
        empty={progress.status === 'complete' && emptyState}
        footer={<HistoryFooter {...progress} />}
        onEndReached={progress.status === 'partial' ? progress.loadMore : undefined}
      />
    </Sheet>
  );
}
