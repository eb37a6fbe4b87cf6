// The busy state of an export, and its failure as a toast.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureMessage } from '@/state/failureMessages';
import { useIsOnline } from '@/state/syncStatus';
import { ApiError } from '@/sync/api';
import { showToast } from '@/ui';

import { ExportContentError } from './exportFiles';

interface ExportTask {
  /** Never rejects. */
  runExport: (exportFile: () => Promise<void>) => Promise<void>;
  isExporting: boolean;
}

export function useExportTask(): ExportTask {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isExporting, setIsExporting] = useState(false);

  function describeFailure(error: unknown): string {
    if (error instanceof ExportContentError) return error.message;
    if (error instanceof ApiError) return getFailureMessage(error.code);
    return t(isOnline ? 'exports.failed' : 'exports.failedOffline');
  }

  async function runExport(exportFile: () => Promise<void>): Promise<void> {
    setIsExporting(true);
    try {
      // Building a file blocks the JavaScript thread, so the busy state has to be painted first.
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      await exportFile();
    } catch (error) {
      console.warn('Export failed', error);
      showToast(describeFailure(error), { status: 'error' });
    } finally {
      setIsExporting(false);
    }
  }

  return { runExport, isExporting };
}
