import { LIMITS } from '../limits';
import { readCsv } from './readCsv';
import { ImportFileError, type Worksheet } from './table';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Opens an .xls file, and an .xlsx file that has a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

export interface ImportFile {
  size: number;
  readBytes: () => Promise<Uint8Array>;
}

/** Returns the worksheets that have content. The caller supplies `readWorkbook` to load it lazily. */
export async function readImportFile(
  file: ImportFile,
  readWorkbook: (bytes: Uint8Array) => Promise<Worksheet[]>
): Promise<[Worksheet, ...Worksheet[]]> {
  if (file.size > LIMITS.importBytes) throw new ImportFileError('tooLarge');
  const bytes = await file.readBytes();
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) throw new ImportFileError('invalidWorkbook');

  const worksheets = hasSignature(bytes, ZIP_SIGNATURE)
    ? await readWorkbook(bytes)
    : [{ name: '', rows: readCsv(bytes) }];
  const [first, ...others] = worksheets.filter(({ rows }) => rows.length > 0);
  if (!first) throw new ImportFileError('empty');
  return [first, ...others];
}
