// The description of a PDF that both renderers take. Every string is plain text, except `svg`.

/** Headline figures, side by side. At most four fit. */
export interface PdfFigures {
  type: 'figures';
  figures: { label: string; value: string }[];
}

export interface PdfText {
  type: 'text';
  text: string;
}

export interface PdfColumn {
  header: string;
  /** The column's width relative to the others. */
  flex: number;
  align?: 'left' | 'right';
}

/** The header row repeats on every page. `totals` is a bold last row. */
export interface PdfTable {
  type: 'table';
  title?: string;
  columns: PdfColumn[];
  rows: string[][];
  totals?: string[];
}

export interface PdfChart {
  type: 'chart';
  title: string;
  /** Markup with a viewBox, scaled to the page's width. The caller escapes any text inside it. */
  svg: string;
}

export type PdfBlock = PdfFigures | PdfText | PdfTable | PdfChart;

export interface PdfDocument {
  bakeryName: string;
  title: string;
  /** The date or period that the figures describe. */
  subtitle: string;
  /** Printed on every page, beside the page number. */
  footer: string;
  isLandscape?: boolean;
  blocks: PdfBlock[];
}
