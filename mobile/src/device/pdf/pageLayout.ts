// The measurements that both renderers share, in points.
import { printTheme } from '@/theme';

import type { PdfColumn, PdfDocument } from './pdfDocument';

const A4 = { width: 595, height: 842 };

export function getPageSize({ isLandscape }: PdfDocument): { width: number; height: number } {
  return isLandscape ? { width: A4.height, height: A4.width } : A4;
}

export function getContentWidth(document: PdfDocument): number {
  return getPageSize(document).width - 2 * printTheme.pageMargin;
}

/** Returns each column's width as a percentage, such as "25%". */
export function getColumnWidths(columns: PdfColumn[]): string[] {
  const totalFlex = columns.reduce((sum, { flex }) => sum + flex, 0);
  return columns.map(({ flex }) => `${(100 * flex) / totalFlex}%`);
}
