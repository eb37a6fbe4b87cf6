// Renders a PDF with pdfmake, because a browser's print dialog gives the app no file.
import type { Asset } from 'expo-asset';

import { printTheme } from '@/theme';

import { buildDefinition } from './buildDefinition';
import { loadPdfFonts, type PdfFonts } from './pdfFonts';
import type { PreloadPdfRenderer, RenderPdf } from './pdfRenderer.types';

type RendererFiles = [chunk: typeof import('./requirePdfmake'), fonts: PdfFonts];

let download: Promise<RendererFiles> | undefined;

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

/** Downloads once. After a failure, the next call tries again. */
function downloadRenderer(): Promise<RendererFiles> {
  download ??= Promise.all([import('./requirePdfmake'), loadPdfFonts(readBase64)]).catch(
    (error: unknown) => {
      download = undefined;
      throw error;
    }
  );
  return download;
}

export const preloadPdfRenderer: PreloadPdfRenderer = () => {
  // Safari has no requestIdleCallback.
  const scheduleTask = window.requestIdleCallback ?? window.setTimeout;
  // A failure needs no report here, because renderPdf loads again and rejects.
  scheduleTask(() => void downloadRenderer().catch(() => {}));
};

export const renderPdf: RenderPdf = async (document) => {
  const [{ requirePdfmake }, { regular, bold }] = await downloadRenderer();
  const pdfmake = requirePdfmake();
  pdfmake.addFontContainer({
    vfs: { regular, bold },
    fonts: { [printTheme.fontFamily]: { normal: 'regular', bold: 'bold' } },
  });
  return new Uint8Array(await pdfmake.createPdf(buildDefinition(document)).getBuffer());
};
