// Renders a PDF by printing HTML in the phone's web view.
import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { printTheme } from '@/theme';

import { buildHtml } from './buildHtml';
import { getPageSize } from './pageLayout';
import { loadPdfFonts } from './pdfFonts';
import type { PreloadPdfRenderer, RenderPdf } from './pdfRenderer.types';

async function readBase64(asset: Asset): Promise<string> {
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`Asset ${asset.name} has no localUri after downloadAsync`);
  return new File(localUri).base64();
}

/** The fonts are installed with the app, so there is nothing to fetch. */
export const preloadPdfRenderer: PreloadPdfRenderer = () => {};

export const renderPdf: RenderPdf = async (document) => {
  const margin = printTheme.pageMargin;
  const { uri } = await printToFileAsync({
    html: buildHtml(document, await loadPdfFonts(readBase64)),
    ...getPageSize(document),
    // iOS takes the margins from here, and Android from the @page rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  });
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
};
