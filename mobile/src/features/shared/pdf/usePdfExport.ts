// Exports a PDF under the bakery's name: shared on a phone, downloaded in a browser.
import { formatDay, formatTime, getLocalDay, type Day } from '@loafbook/core/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PdfDocument } from '@/device/pdf/pdfDocument';
import { renderPdf } from '@/device/pdf/pdfRenderer';
import { shareFile } from '@/device/shareFile';
import { useBakery } from '@/state/books';
import { getCurrentTime } from '@/state/clock';
import { getFailureMessage } from '@/state/failureMessages';
import { useIsOnline } from '@/state/syncStatus';
import { ApiError } from '@/sync/api';
import { showToast } from '@/ui';

const UNSAFE_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%]/g;

export interface PdfContent extends Pick<PdfDocument, 'title' | 'blocks' | 'isLandscape'> {
  /** Defaults to the current date and time. */
  subtitle?: string;
  /** Follows `title` in the file name. Defaults to today. */
  day?: Day;
}

/** Runs when the user asks for the PDF. It may read from the server. */
export type BuildPdfContent = () => PdfContent | Promise<PdfContent>;

/** Thrown by a BuildPdfContent whose failure is already worded for the user. */
export class PdfContentError extends Error {}

interface PdfExport {
  /** Never rejects: a failure is shown as a toast. */
  exportPdf: () => Promise<void>;
  isExporting: boolean;
}

export function usePdfExport(buildContent: BuildPdfContent): PdfExport {
  const { t } = useTranslation();
  const { name: bakeryName, timeZone } = useBakery();
  const isOnline = useIsOnline();
  const [isExporting, setIsExporting] = useState(false);

  async function sharePdf({ day, subtitle, ...content }: PdfContent): Promise<void> {
    const now = getCurrentTime();
    const today = getLocalDay(now, timeZone);
    const timestamp = t('dates.dayAndTime', {
      day: formatDay(today, 'withYear'),
      time: formatTime(now, timeZone),
    });
    const bytes = await renderPdf({
      ...content,
      bakeryName,
      subtitle: subtitle ?? timestamp,
      footer: t('pdf.footer', { bakeryName, title: content.title, timestamp }),
    });
    const name = `${content.title.replace(UNSAFE_FILE_NAME_CHARACTERS, '-')} ${day ?? today}.pdf`;
    const outcome = await shareFile({ name, mimeType: 'application/pdf', bytes });
    if (outcome === 'downloaded') showToast(t('pdf.downloaded'));
  }

  function describeFailure(error: unknown): string {
    if (error instanceof PdfContentError) return error.message;
    if (error instanceof ApiError) return getFailureMessage(error.code);
    return t(isOnline ? 'pdf.failed' : 'pdf.failedOffline');
  }

  async function exportPdf(): Promise<void> {
    setIsExporting(true);
    try {
      // Layout blocks the JavaScript thread, so the busy state has to be painted first.
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      await sharePdf(await buildContent());
    } catch (error) {
      console.warn('PDF export failed', error);
      showToast(describeFailure(error), { status: 'error' });
    } finally {
      setIsExporting(false);
    }
  }

  return { exportPdf, isExporting };
}
