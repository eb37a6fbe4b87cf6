// The records behind a figure, for histories that no module lists by range.
import type { HistoryEntry } from '@loafbook/core/history/entries';
import type { HistoryKind } from '@loafbook/core/history/kinds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BuildCsvContent } from '@/features/shared/export/exportFiles';
import { ListHeading } from '@/features/shared/export/ListHeading';
import { HistoryFooter } from '@/features/shared/history/HistoryFooter';
import { HistoryOfflineNotice } from '@/features/shared/history/HistoryOfflineNotice';
import type { History } from '@/state/history';
import { Notice, Sheet, VirtualList } from '@/ui';

import { useReportScope } from './useReportScope';

interface RecordListSheetProps<Kind extends HistoryKind> {
  title: string;
  history: History<Kind>;
  renderRow: (entry: HistoryEntry<Kind>) => ReactElement;
  buildCsv: BuildCsvContent;
}

export function RecordListSheet<Kind extends HistoryKind>({
  title,
  history: { entries, ...progress },
  renderRow,
  buildCsv,
}: RecordListSheetProps<Kind>): ReactElement {
  const { t } = useTranslation();
  const { scopeLabel } = useReportScope();
  return (
    <Sheet title={title} overline={scopeLabel} isScrollable={false}>
      <VirtualList
        items={entries}
        getKey={({ row }) => row.id}
        renderRow={renderRow}
        header={
          <>
            <HistoryOfflineNotice {...progress} />
            {entries.length > 0 && (
              <ListHeading label={t('exports.headings.newestFirst')} buildCsv={buildCsv} />
            )}
          </>
        }
        empty={progress.status === 'complete' && <Notice message={t('reports.empty.message')} />}
        footer={<HistoryFooter {...progress} />}
        onEndReached={progress.status === 'partial' ? progress.loadMore : undefined}
      />
    </Sheet>
  );
}
