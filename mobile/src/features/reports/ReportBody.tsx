// A report's lead figure, chart and tables on screen.
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBakery } from '@/state/books';
import { BarChart, Card, Icon, LeadCard, LineChart, Segments, Text } from '@/ui';

import { formatReportValue, type Report } from './report';
import { openReportLink } from './reportLinks';
import { ReportTableCard } from './ReportTableCard';

interface ReportBodyProps {
  report: Report;
  comparison: string | null;
}

export function ReportBody({ report, comparison }: ReportBodyProps): ReactElement {
  const { lead, chart, tables, note } = report;
  const { link } = lead;
  const { t } = useTranslation();
  const { currency } = useBakery();
  const views = tables.flatMap(({ viewLabel }) => viewLabel ?? []);
  const [selectedView, setSelectedView] = useState(views[0]);
  const Chart = chart?.kind === 'line' ? LineChart : BarChart;
  return (
    <>
      <LeadCard
        overline={lead.label}
        figure={formatReportValue(lead.value, lead.format, currency)}
        caption={lead.caption}
        trailing={link && <Icon name="chevron-right" />}
        onPress={link && (() => openReportLink(link))}
      >
        {comparison ? <Text variant="caption">{comparison}</Text> : null}
      </LeadCard>
      {chart && (
        <Card>
          <Text variant="overline" color="secondary">
            {chart.label}
          </Text>
          <Chart
            label={chart.label}
            points={chart.points}
            defaultIndex={chart.defaultIndex}
            formatValue={(value) => formatReportValue(value, chart.format, currency)}
          />
        </Card>
      )}
      {selectedView !== undefined && (
        <Segments
          label={t('reports.view')}
          options={views.map((label) => ({ label, value: label }))}
          value={selectedView}
          onChange={setSelectedView}
        />
      )}
      {tables
        .filter(({ viewLabel }) => !viewLabel || viewLabel === selectedView)
        .map((table) => (
          <ReportTableCard key={table.labelHeader} table={table} />
        ))}
      {note ? (
        <Text variant="caption" color="secondary">
          {note}
        </Text>
      ) : null}
    </>
  );
}
