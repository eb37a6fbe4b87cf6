// Turns a screen's content into a PDF or CSV file: shared on a phone, downloaded in a browser.
import { formatDay, formatTime, getLocalDay, type Day } from '@loafbook/core/calendar';
import { formatCsv, type CsvRow } from '@loafbook/core/exports/csv';

import type { PdfDocument } from '@/device/pdf/pdfDocument';
import { renderPdf } from '@/device/pdf/pdfRenderer';
import { shareFile } from '@/device/shareFile';
import { i18next } from '@/i18n';
import { getBooks, selectBakery } from '@/state/books';
import { getCurrentTime } from '@/state/clock';
import { showToast } from '@/ui';

const { t } = i18next;

// Android parses the path as a URI, which also refuses square brackets and carets.
const UNSAFE_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%[\]^]/g;

interface FileTitle {
  title: string;
  /** Follows `title` in the file name. Defaults to today. */
  day?: Day;
}

export interface PdfContent extends FileTitle, Pick<PdfDocument, 'blocks' | 'isLandscape'> {
  /** Defaults to the current date and time. */
  subtitle?: string;
}

export interface CsvContent extends FileTitle {
  /** Includes the header. */
  rows: readonly CsvRow[];
  /** Tells the user which rows may be missing. The file is then named as partial. */
  warning?: string;
}

/** Runs when the user asks for the file. It may read from the server. */
export type BuildPdfContent = () => PdfContent | Promise<PdfContent>;
export type BuildCsvContent = () => CsvContent | Promise<CsvContent>;

/** Thrown by a content builder whose failure is already worded for the user. */
export class ExportContentError extends Error {}

function buildFileName({ title, day }: FileTitle, extension: string): string {
  const today = getLocalDay(getCurrentTime(), selectBakery(getBooks()).timeZone);
  return `${title.replace(UNSAFE_FILE_NAME_CHARACTERS, '-')} ${day ?? today}.${extension}`;
}

export async function sharePdf({ day, subtitle, ...content }: PdfContent): Promise<void> {
  const { name: bakeryName, timeZone } = selectBakery(getBooks());
  const now = getCurrentTime();
  const timestamp = t('dates.dayAndTime', {
    day: formatDay(getLocalDay(now, timeZone), 'withYear'),
    time: formatTime(now, timeZone),
  });
  const bytes = await renderPdf({
    ...content,
    bakeryName,
    subtitle: subtitle ?? timestamp,
    footer: t('exports.pdfFooter', { bakeryName, title: content.title, timestamp }),
  });
  const name = buildFileName({ title: content.title, day }, 'pdf');
  const outcome = await shareFile({ name, mimeType: 'application/pdf', bytes });
  if (outcome === 'downloaded') showToast(t('exports.formats.pdf.downloaded'));
}

export async function shareCsv({ title, day, rows, warning }: CsvContent): Promise<void> {
  const outcome = await shareFile({
    name: buildFileName(
      { title: warning ? t('exports.partial.title', { title }) : title, day },
      'csv'
    ),
    mimeType: 'text/csv',
    bytes: new TextEncoder().encode(formatCsv(rows)),
  });
  if (warning) showToast(warning, { status: 'warning' });
  else if (outcome === 'downloaded') showToast(t('exports.formats.csv.downloaded'));
}
