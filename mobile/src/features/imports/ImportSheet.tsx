// Imports items or customers from a spreadsheet.
import type { ImportKind } from '@loafbook/core/imports/columns';
import { useState, type ReactElement } from 'react';

import { FileStep } from './FileStep';
import { ReviewSteps } from './ReviewSteps';
import type { LoadedFile } from './useImportFile';

export function ImportSheet({ kind }: { kind: ImportKind }): ReactElement {
  const [file, setFile] = useState<LoadedFile | null>(null);
  if (!file) return <FileStep kind={kind} onLoad={setFile} />;
  return <ReviewSteps kind={kind} file={file} onChangeFile={() => setFile(null)} />;
}
