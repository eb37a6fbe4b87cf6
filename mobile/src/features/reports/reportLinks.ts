// Links from a figure to the records behind it.
import { router, type Href } from 'expo-router';

export interface ReportLink {
  pathname:
    | '/sales'
    | '/expenses'
    | '/customers'
    | '/customers/[customerId]'
    | '/stock/log'
    | '/bake/history'
    | '/reports/trips'
    | `/reports/${'losses' | 'payment-list' | 'profit' | 'suppliers'}`;
  params?: Record<string, string | number | undefined>;
}

const TAB_PATHNAMES: ReportLink['pathname'][] = ['/sales', '/expenses', '/customers'];

export function openReportLink(link: ReportLink): void {
  // Pushing a tab from a sheet would stack a second tab navigator.
  if (TAB_PATHNAMES.includes(link.pathname)) router.dismissTo(link as Href);
  else router.push(link as Href);
}
