// Turns a document into the HTML that a phone prints. buildDefinition is its twin for browsers.
import escapeHtml from 'escape-html';

import { printTheme } from '@/theme';

import { getColumnWidths } from './pageLayout';
import type { PdfBlock, PdfDocument, PdfFigures, PdfTable } from './pdfDocument';
import type { PdfFonts } from './pdfFonts';

const { colors, fontFamily, fontSizes, pageMargin, blockGap, cellPadding, lineWidths } = printTheme;

/** Escapes the characters that could end the string or the style element. */
function quoteCssString(text: string): string {
  return `"${text.replace(/["\\<\n\r\f]/g, (character) => `\\${character.charCodeAt(0).toString(16)} `)}"`;
}

/** The font is inlined, because the web view on iOS cannot load the app's assets. */
function buildFontFace(base64: string, weight: 'normal' | 'bold'): string {
  return `@font-face { font-family: ${fontFamily}; font-weight: ${weight};
    src: url(data:font/ttf;base64,${base64}); }`;
}

function buildStyleSheet(footer: string, fonts: PdfFonts): string {
  const footerStyle = `font: ${fontSizes.footer}pt ${fontFamily}; color: ${colors.textSecondary};`;
  return `
    ${buildFontFace(fonts.regular, 'normal')}
    ${buildFontFace(fonts.bold, 'bold')}
    @page {
      margin: ${pageMargin}pt;
      @bottom-left { content: ${quoteCssString(footer)}; ${footerStyle} }
      @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; ${footerStyle} }
    }
    * { margin: 0; box-sizing: border-box; }
    body { font: ${fontSizes.body}pt ${fontFamily}; color: ${colors.text};
      overflow-wrap: break-word; -webkit-print-color-adjust: exact; }
    h1 { font-size: ${fontSizes.title}pt; }
    h2, dd { font-size: ${fontSizes.heading}pt; font-weight: bold; }
    header h2 { color: ${colors.accent}; }
    p, dt { color: ${colors.textSecondary}; }
    section { margin-top: ${blockGap}pt; }
    dl { display: flex; background: ${colors.fill}; }
    dl div { flex: 1; padding: ${cellPadding.horizontal}pt; }
    table { width: 100%; table-layout: fixed; border-spacing: 0; }
    th, td { padding: ${cellPadding.vertical}pt ${cellPadding.horizontal}pt;
      vertical-align: top; white-space: pre-line; }
    th { background: ${colors.fill}; }
    tbody td { border-bottom: ${lineWidths.thin}pt solid ${colors.line}; }
    .totals td { border-top: ${lineWidths.strong}pt solid ${colors.text}; font-weight: bold; }
    .left { text-align: left; }
    .right { text-align: right; }
    svg { width: 100%; height: auto; }
    dl, figure, tr { break-inside: avoid; }`;
}

function buildFigures({ figures }: PdfFigures): string {
  const entries = figures.map(
    ({ label, value }) => `<div><dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd></div>`
  );
  return `<dl>${entries.join('')}</dl>`;
}

function buildTable({ title, columns, rows, totals }: PdfTable): string {
  const buildCells = (cells: string[], tag: 'th' | 'td'): string =>
    columns
      .map(
        ({ align = 'left' }, index) =>
          `<${tag} class="${align}">${escapeHtml(cells[index] ?? '')}</${tag}>`
      )
      .join('');
  const columnElements = getColumnWidths(columns).map((width) => `<col style="width: ${width}">`);
  const headers = columns.map(({ header }) => header);
  return `<table>
    <colgroup>${columnElements.join('')}</colgroup>
    <thead>
      ${title ? `<tr><td colspan="${columns.length}"><h2>${escapeHtml(title)}</h2></td></tr>` : ''}
      <tr>${buildCells(headers, 'th')}</tr>
    </thead>
    <tbody>
      ${rows.map((cells) => `<tr>${buildCells(cells, 'td')}</tr>`).join('')}
      ${totals ? `<tr class="totals">${buildCells(totals, 'td')}</tr>` : ''}
    </tbody>
  </table>`;
}

function buildBlock(block: PdfBlock): string {
  switch (block.type) {
    case 'figures':
      return buildFigures(block);
    case 'text':
      return `<p>${escapeHtml(block.text)}</p>`;
    case 'table':
      return buildTable(block);
    case 'chart':
      return `<figure><h2>${escapeHtml(block.title)}</h2>${block.svg}</figure>`;
  }
}

export function buildHtml(document: PdfDocument, fonts: PdfFonts): string {
  const { bakeryName, title, subtitle, footer, blocks } = document;
  return `<!DOCTYPE html>
<html>
  <head>
    <meta charset="utf-8">
    <title>${escapeHtml(title)}</title>
    <style>${buildStyleSheet(footer, fonts)}</style>
  </head>
  <body>
    <header>
      <h2>${escapeHtml(bakeryName)}</h2>
      <h1>${escapeHtml(title)}</h1>
      <p>${escapeHtml(subtitle)}</p>
    </header>
    ${blocks.map((block) => `<section>${buildBlock(block)}</section>`).join('')}
  </body>
</html>`;
}
