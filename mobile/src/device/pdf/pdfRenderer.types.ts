import type { PdfDocument } from './pdfDocument';

export type RenderPdf = (document: PdfDocument) => Promise<Uint8Array<ArrayBuffer>>;

/** Fetches in the background whatever `renderPdf` needs in order to work offline. */
export type PreloadPdfRenderer = () => void;
