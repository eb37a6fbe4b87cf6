import { buildInsightReport, type InsightReport } from '@loafbook/core/insights/insightReport';
import { use, useMemo, useSyncExternalStore } from 'react';

import { useBakery, useToday } from '@/state/books';
import { createTrackedSelector } from '@/state/trackedSelector';
import { type UpdateGate, UpdateGateContext } from '@/state/updateGate';

const POLL_INTERVAL_MS = 5000;
/** Lets a tab that has just been selected paint first. */
const REFRESH_DELAY_MS = 250;

interface ReportStore {
  subscribe: (listener: () => void) => () => void;
  getSnapshot: () => InsightReport;
}

function subscribeToPolls(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

function createPolledStore(gate: UpdateGate, getReport: () => InsightReport): ReportStore {
  let report = getReport();
  return {
    getSnapshot: () => report,
    subscribe(listener) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function scheduleRefresh(): void {
        clearTimeout(timer);
        timer = setTimeout(() => {
          report = getReport();
          listener();
        }, REFRESH_DELAY_MS);
      }
      const unsubscribeFromPolls = gate.subscribeToStore(subscribeToPolls, scheduleRefresh);
      const unsubscribeFromResume = gate.subscribeToResume(scheduleRefresh);
      return () => {
        clearTimeout(timer);
        unsubscribeFromPolls();
        unsubscribeFromResume();
      };
    },
  };
}

/** The rules read every customer and item, so the books are polled instead of observed per sale. */
export function useInsightReport(): InsightReport {
  const gate = use(UpdateGateContext);
  const bakery = useBakery();
  const today = useToday();
  const { subscribe, getSnapshot } = useMemo(
    () =>
      createPolledStore(
        gate,
        createTrackedSelector((books) => buildInsightReport(books, bakery, today))
      ),
    [gate, bakery, today]
  );
  return useSyncExternalStore(subscribe, getSnapshot);
}
