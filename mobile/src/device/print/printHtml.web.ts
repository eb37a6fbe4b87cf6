// Prints from a hidden frame, because expo-print on the web prints the app's own page.
// The page size comes from the document's @page rule.
import type { PrintHtml } from './printHtml.types';

let previousFrame: HTMLIFrameElement | undefined;

export const printHtml: PrintHtml = async ({ html }) => {
  // `print` may return while the dialog is open, so the next job removes the frame.
  previousFrame?.remove();
  const frame = document.createElement('iframe');
  previousFrame = frame;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
};
