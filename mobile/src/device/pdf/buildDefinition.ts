// Turns a document into pdfmake's definition. buildHtml is its twin for phones.
import type {
  Content,
  CustomTableLayout,
  Style,
  TableCell,
  TDocumentDefinitions,
} from 'pdfmake/interfaces';

import { printTheme } from '@/theme';

import { getColumnWidths, getContentWidth, getPageSize } from './pageLayout';
import type { PdfBlock, PdfDocument, PdfFigures, PdfTable } from './pdfDocument';

const { colors, fontFamily, fontSizes, pageMargin, blockGap, cellPadding, lineWidths } = printTheme;

// The ccmp feature splits a letter such as ọ into two glyphs, which a PDF reader cannot search or
// copy. pdfmake hands this object to fontkit, although its types allow only a list.
const FONT_FEATURES = { ccmp: false } as unknown as Style['fontFeatures'];

const STYLES = {
  bakeryName: { fontSize: fontSizes.heading, bold: true, color: colors.accent },
  title: { fontSize: fontSizes.title, bold: true },
  heading: { fontSize: fontSizes.heading, bold: true },
  secondary: { color: colors.textSecondary },
  header: { bold: true, fillColor: colors.fill },
  row: {},
  totals: { bold: true },
  footer: { fontSize: fontSizes.footer, color: colors.textSecondary },
};

function buildFigures({ figures }: PdfFigures): Content {
  const cells = figures.map(({ label, value }) => ({
    stack: [
      { text: label, style: 'secondary' },
      { text: value, style: 'heading' },
    ],
    fillColor: colors.fill,
    margin: cellPadding.horizontal,
  }));
  return { table: { widths: figures.map(() => '*'), body: [cells] }, layout: 'noBorders' };
}

function buildTable({ title, columns, rows, totals }: PdfTable): Content {
  const buildRow = (cells: string[], style: keyof typeof STYLES): TableCell[] =>
    columns.map(({ align }, index) => ({ text: cells[index] ?? '', alignment: align, style }));

  // As a header row, the title repeats on each page and is never left alone at the foot of one.
  const headerRows = [
    ...(title
      ? [
          [
            { text: title, style: 'heading', colSpan: columns.length },
            ...columns.slice(1).map(() => ''),
          ],
        ]
      : []),
    buildRow(
      columns.map(({ header }) => header),
      'header'
    ),
  ];
  const body = [
    ...headerRows,
    ...rows.map((cells) => buildRow(cells, 'row')),
    ...(totals ? [buildRow(totals, 'totals')] : []),
  ];
  const totalsIndex = totals && body.length - 1;
  const layout: CustomTableLayout = {
    hLineWidth: (index) => {
      if (index === totalsIndex) return lineWidths.strong;
      return index > headerRows.length ? lineWidths.thin : 0;
    },
    hLineColor: (index) => (index === totalsIndex ? colors.text : colors.line),
    vLineWidth: () => 0,
    paddingLeft: () => cellPadding.horizontal,
    paddingRight: () => cellPadding.horizontal,
    paddingTop: () => cellPadding.vertical,
    paddingBottom: () => cellPadding.vertical,
  };
  return {
    table: {
      widths: getColumnWidths(columns),
      headerRows: headerRows.length,
      keepWithHeaderRows: Math.min(rows.length, 1),
      dontBreakRows: true,
      body,
    },
    layout,
  };
}

function buildBlock(block: PdfBlock, contentWidth: number): Content {
  switch (block.type) {
    case 'figures':
      return buildFigures(block);
    case 'text':
      return { text: block.text, style: 'secondary' };
    case 'table':
      return buildTable(block);
    case 'chart':
      return {
        stack: [
          { text: block.title, style: 'heading' },
          { svg: block.svg, width: contentWidth, font: fontFamily },
        ],
        unbreakable: true,
      };
  }
}

export function buildDefinition(document: PdfDocument): TDocumentDefinitions {
  const { bakeryName, title, subtitle, footer, blocks } = document;
  return {
    info: { title, author: bakeryName },
    pageSize: getPageSize(document),
    pageMargins: pageMargin,
    defaultStyle: {
      font: fontFamily,
      fontFeatures: FONT_FEATURES,
      fontSize: fontSizes.body,
      color: colors.text,
    },
    styles: STYLES,
    content: [
      { text: bakeryName, style: 'bakeryName' },
      { text: title, style: 'title' },
      { text: subtitle, style: 'secondary' },
      ...blocks.map((block) => ({
        stack: [buildBlock(block, getContentWidth(document))],
        marginTop: blockGap,
      })),
    ],
    footer: (pageNumber, pageCount) => ({
      columns: [footer, { text: `${pageNumber} / ${pageCount}`, width: 'auto' }],
      columnGap: blockGap,
      margin: [pageMargin, blockGap, pageMargin, 0],
      style: 'footer',
    }),
  };
}
