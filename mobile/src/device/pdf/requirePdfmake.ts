// The entry of pdfmake's chunk. Importing it downloads pdfmake without evaluating it, which would
// block input on a slow device.
import type Pdfmake from 'pdfmake';

export function requirePdfmake(): typeof Pdfmake {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import is evaluated at once.
  return require('pdfmake');
}
