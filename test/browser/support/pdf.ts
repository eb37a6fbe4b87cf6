// Downloads a PDF from the app and reads its text.
import type { Page } from '@playwright/test';

import { downloadFile } from './download';

/** Resolves once the idle download of pdfmake and both fonts has finished. */
export async function waitForPdfPreload(page: Page) {
  await page.waitForFunction(() =>
    [/pdfmake/i, /NotoSans_400/, /NotoSans_700/].every((pattern) =>
      performance.getEntriesByType('resource').some(({ name }) => pattern.test(name))
    )
  );
}

/** Returns the file's text: all of it, and that of each font weight. */
export async function downloadPdf(
  page: Page,
  buttonNames: (string | RegExp)[] = [/^Export$/, /^PDF/]
) {
  const { fileName, bytes } = await downloadFile(page, buttonNames);
  // The legacy build is the one that runs on Node 20.
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument(new Uint8Array(bytes)).promise;
  const spans: { text: string; isBold: boolean }[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const pdfPage = await document.getPage(pageNumber);
    // Reading the operators loads the page's fonts into commonObjs.
    await pdfPage.getOperatorList();
    for (const item of (await pdfPage.getTextContent()).items) {
      if (!('str' in item) || !item.str.trim()) continue;
      spans.push({
        text: item.str,
        isBold: pdfPage.commonObjs.get(item.fontName).name.endsWith('Bold'),
      });
    }
  }
  const joinSpans = (selectedSpans: typeof spans) =>
    selectedSpans.map(({ text }) => text.trim()).join(' ');
  return {
    fileName,
    text: joinSpans(spans),
    regularText: joinSpans(spans.filter(({ isBold }) => !isBold)),
    boldText: joinSpans(spans.filter(({ isBold }) => isBold)),
  };
}
