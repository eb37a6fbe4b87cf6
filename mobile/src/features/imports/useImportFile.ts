// Picks a file and reads its worksheets.
import { readImportFile } from '@loafbook/core/imports/readFile';
import { ImportFileError, type Worksheet } from '@loafbook/core/imports/table';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pickFile } from '@/device/pickFile';

export interface LoadedFile {
  name: string;
  worksheets: [Worksheet, ...Worksheet[]];
}

async function readWorkbook(bytes: Uint8Array): Promise<Worksheet[]> {
  const reader = await import('@loafbook/core/imports/readWorkbook');
  return reader.readWorkbook(bytes);
}

interface ImportFileState {
  isReading: boolean;
  errorMessage: string | null;
  chooseFile: () => Promise<void>;
}

export function useImportFile(onLoad: (file: LoadedFile) => void): ImportFileState {
  const { t } = useTranslation();
  const [isReading, setIsReading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function chooseFile(): Promise<void> {
    try {
      const file = await pickFile();
      if (!file) return;
      setErrorMessage(null);
      setIsReading(true);
      onLoad({ name: file.name, worksheets: await readImportFile(file, readWorkbook) });
    } catch (error) {
      setErrorMessage(
        error instanceof ImportFileError
          ? t(`imports.fileErrors.${error.code}`, { row: error.rowNumber })
          : t('imports.fileErrors.unreadable')
      );
    } finally {
      setIsReading(false);
    }
  }

  return { isReading, errorMessage, chooseFile };
}
