// Opens the report that the URL names.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '@/features/shared/UnavailableSheet';

import { DebtsReportSheet } from './DebtsReportSheet';
import { productsReport } from './definitions/products';
import { profitReport } from './definitions/profit';
import { paymentsReport, revenueReport, suppliersReport } from './definitions/shares';
import { hourlyReport, trendReport } from './definitions/timelines';
import { DriversReportSheet } from './DriversReportSheet';
import { TotalsReportSheet } from './TotalsReportSheet';
import { YieldReportSheet } from './YieldReportSheet';

export function ReportRoute(): ReactElement {
  const { t } = useTranslation();
  const { name } = useLocalSearchParams<'/reports/[name]'>();
  switch (name) {
    case 'profit':
      return <TotalsReportSheet name={name} definition={profitReport} />;
    case 'hourly':
      return <TotalsReportSheet name={name} definition={hourlyReport} />;
    case 'trend':
      return <TotalsReportSheet name={name} definition={trendReport} />;
    case 'products':
      return <TotalsReportSheet name={name} definition={productsReport} />;
    case 'revenue':
      return <TotalsReportSheet name={name} definition={revenueReport} />;
    case 'payments':
      return <TotalsReportSheet name={name} definition={paymentsReport} />;
    case 'suppliers':
      return <TotalsReportSheet name={name} definition={suppliersReport} />;
    case 'drivers':
      return <DriversReportSheet />;
    case 'yield':
      return <YieldReportSheet />;
    case 'debts':
      return <DebtsReportSheet />;
    default:
      return (
        <UnavailableSheet title={t('navigation.modules.reports')} message={t('reports.unknown')} />
      );
  }
}
