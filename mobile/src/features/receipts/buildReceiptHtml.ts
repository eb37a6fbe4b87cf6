// Lays a receipt out for a thermal printer: black only, in the system font so that it works offline.
import type { Money } from '@loafbook/core/money';
import escapeHtml from 'escape-html';

import type { Preferences } from '@/state/preferences';

import type { ReceiptContent, ReceiptRow } from './useReceiptContent';

type PaperWidth = Preferences['receiptWidthMm'];

/** CSS has no page of unbounded length, so a longer receipt continues on another page. */
export const PAGE_HEIGHT_MM = 297;
/** A print head is narrower than its roll. */
const PRINTABLE_WIDTHS_MM: Record<PaperWidth, number> = { 58: 48, 80: 72 };

function buildParagraph(text: string | null | undefined, className = ''): string {
  return text ? `<p class="${className}">${escapeHtml(text)}</p>` : '';
}

export function buildReceiptHtml(
  content: ReceiptContent,
  widthMm: PaperWidth,
  formatMoney: (amount: Money) => string
): string {
  const buildRow = ({ heading, label, amount, size, note }: ReceiptRow): string => `<article>
    ${buildParagraph(heading, 'medium')}
    <div class="${size ?? ''}">${buildParagraph(label)}${buildParagraph(formatMoney(amount), 'amount')}</div>
    ${buildParagraph(note)}
  </article>`;
  return `<!DOCTYPE html>
<html>
  <head>
    <meta charset="utf-8">
    <title>${escapeHtml(content.title)}</title>
    <style>
      @page { size: ${widthMm}mm ${PAGE_HEIGHT_MM}mm; margin: 0; }
      * { margin: 0; }
      body { width: ${PRINTABLE_WIDTHS_MM[widthMm]}mm; margin: auto; font: 9pt sans-serif; overflow-wrap: anywhere; }
      header, section, footer { padding: 2mm 0; }
      header, footer { text-align: center; }
      section, footer { border-top: 1px dashed; }
      article { padding: 0.5mm 0; break-inside: avoid; }
      div { display: flex; flex-wrap: wrap; }
      .amount { margin-left: auto; padding-left: 2mm; }
      .medium { font-weight: bold; }
      h1, .large { font-size: 12pt; font-weight: bold; }
    </style>
  </head>
  <body>
    <header>
      <h1>${escapeHtml(content.bakeryName)}</h1>
      ${content.bakeryDetails.map((text) => buildParagraph(text)).join('')}
      ${buildParagraph(content.title, 'medium')}
      ${content.saleDetails.map((text) => buildParagraph(text)).join('')}
    </header>
    ${content.sections.map((rows) => `<section>${rows.map(buildRow).join('')}</section>`).join('')}
    <footer>${escapeHtml(content.closing)}</footer>
  </body>
</html>`;
}
