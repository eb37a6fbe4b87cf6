import { printToFileAsync } from 'expo-print';

import type { PdfDocument } from './pdfDocument';
import { renderPdf } from './pdfRenderer';

const mockDeleteFile = jest.fn();

jest.mock('@expo-google-fonts/noto-sans/400Regular', () => ({ NotoSans_400Regular: 'regular' }));
jest.mock('@expo-google-fonts/noto-sans/700Bold', () => ({ NotoSans_700Bold: 'bold' }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (name: string) => ({ downloadAsync: async () => ({ localUri: name }) }) },
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'print.pdf' })) }));
// A file's content is its URI.
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    base64: async () => btoa(uri),
    bytes: async () => new TextEncoder().encode(uri),
    delete: () => mockDeleteFile(uri),
  })),
}));

/** Builds a document with `text` in every field. */
function createDocument(text: string): PdfDocument {
  return {
    bakeryName: text,
    title: text,
    subtitle: text,
    footer: text,
    blocks: [
      { type: 'figures', figures: [{ label: text, value: text }] },
      { type: 'text', text },
      {
        type: 'table',
        title: text,
        columns: [{ header: text, flex: 1 }],
        rows: [[text]],
        totals: [text],
      },
      { type: 'chart', title: text, svg: '<svg viewBox="0 0 2 1"></svg>' },
    ],
  };
}

async function getPrintOptions(document: PdfDocument) {
  await renderPdf(document);
  return jest.mocked(printToFileAsync).mock.lastCall![0]!;
}

test('escapes HTML in every field', async () => {
  const { html } = await getPrintOptions(createDocument('<img src=x> & "Sons"'));
  expect(html).not.toContain('<img');
  expect(html).toContain('>&lt;img src=x&gt; &amp; &quot;Sons&quot;</td>');
});

test('keeps the footer inside its CSS string', async () => {
  const { html } = await getPrintOptions(createDocument('"\\</style>\n'));
  expect(html).toContain('content: "\\22 \\5c \\3c /style>\\a ";');
});

test('inlines both font weights', async () => {
  const { html } = await getPrintOptions(createDocument('₦'));
  expect(html).toMatch(new RegExp(`font-weight: normal;[^}]+base64,${btoa('regular')}`));
  expect(html).toMatch(new RegExp(`font-weight: bold;[^}]+base64,${btoa('bold')}`));
});

test('prints a landscape document on rotated A4', async () => {
  const options = await getPrintOptions({ ...createDocument(''), isLandscape: true });
  expect(options).toMatchObject({ width: 842, height: 595 });
});

test('returns the printed bytes and deletes the temporary file', async () => {
  mockDeleteFile.mockClear();
  const bytes = await renderPdf(createDocument(''));
  expect(new TextDecoder().decode(bytes)).toBe('print.pdf');
  expect(mockDeleteFile.mock.calls).toEqual([['print.pdf']]);
});
