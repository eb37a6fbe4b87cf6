import { buildInsightReport, type InsightReport } from '@loafbook/core/insights/insightReport';
import { useMemo, useSyncExternalStore } from 'react';

import { useBakery, useToday } from '@/state/books';
import { createTrackedSelector } from '@/state/trackedSelector';

const POLL_INTERVAL_MS = 5000;

interface ReportStore {
  subscribe: (listener: () => void) => () => void;
  getSnapshot: () => InsightReport;
}

function createPolledStore(getReport: () => InsightReport): ReportStore {
  let report = getReport();
  return {
    getSnapshot: () => report,
    subscribe(listener) {
      const interval = setInterval(() => {
        report = getReport();
        listener();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    },
  };
}

/** The rules read every customer and item, so the books are polled instead of observed per sale. */
export function useInsightReport(): InsightReport {
  const bakery = useBakery();
  const today = useToday();
  const { subscribe, getSnapshot } = useMemo(
    () =>
      createPolledStore(createTrackedSelector((books) => buildInsightReport(books, bakery, today))),
    [bakery, today]
  );
  return useSyncExternalStore(subscribe, getSnapshot);
}
