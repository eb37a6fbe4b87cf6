// Renders a PDF with pdfmake, because a browser's print dialog gives the app no file.
import type { Asset } from 'expo-asset';
import type Pdfmake from 'pdfmake';

import { printTheme } from '@/theme';

import { buildDefinition } from './buildDefinition';
import { loadPdfFonts } from './pdfFonts';
import type { PreloadPdfRenderer, RenderPdf } from './pdfRenderer.types';

let pdfmakePromise: Promise<typeof Pdfmake> | undefined;

async function readBase64({ uri }: Asset): Promise<string> {
  const response = await fetch(uri, { priority: 'low' });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  const blob = await response.blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function loadPdfmake(): Promise<typeof Pdfmake> {
  const [{ default: pdfmake }, { regular, bold }] = await Promise.all([
    import('pdfmake'),
    loadPdfFonts(readBase64),
  ]);
  pdfmake.addFontContainer({
    vfs: { regular, bold },
    fonts: { [printTheme.fontFamily]: { normal: 'regular', bold: 'bold' } },
  });
  return pdfmake;
}

/** Loads once. After a failure, the next call tries again. */
function getPdfmake(): Promise<typeof Pdfmake> {
  pdfmakePromise ??= loadPdfmake().catch((error: unknown) => {
    pdfmakePromise = undefined;
    throw error;
  });
  return pdfmakePromise;
}

export const preloadPdfRenderer: PreloadPdfRenderer = () => {
  // Safari has no requestIdleCallback.
  const scheduleTask = window.requestIdleCallback ?? window.setTimeout;
  // A failure needs no report here, because renderPdf loads again and rejects.
  scheduleTask(() => void getPdfmake().catch(() => {}));
};

export const renderPdf: RenderPdf = async (document) => {
  const pdfmake = await getPdfmake();
  return new Uint8Array(await pdfmake.createPdf(buildDefinition(document)).getBuffer());
};
