// Switches between a file's columns and its preview. A fully matched file opens on the preview.
import type { ImportKind } from '@loafbook/core/imports/columns';
import { findLayoutError, listUnusedHeaders } from '@loafbook/core/imports/layout';
import { useState, type ReactElement } from 'react';

import { ColumnsStep } from './ColumnsStep';
import { PreviewStep } from './PreviewStep';
import type { LoadedFile } from './useImportFile';
import { useLayout } from './useLayout';

interface ReviewStepsProps {
  kind: ImportKind;
  file: LoadedFile;
  onChangeFile: () => void;
}

export function ReviewSteps({ kind, file, onChangeFile }: ReviewStepsProps): ReactElement {
  const controls = useLayout(kind, file.worksheets[0]);
  const { layout } = controls;
  const [isPreview, setIsPreview] = useState(
    () =>
      file.worksheets.length === 1 &&
      !findLayoutError(layout) &&
      listUnusedHeaders(layout).length === 0
  );
  return isPreview ? (
    <PreviewStep
      kind={kind}
      fileName={file.name}
      controls={controls}
      onBack={() => setIsPreview(false)}
    />
  ) : (
    <ColumnsStep
      kind={kind}
      file={file}
      controls={controls}
      onChangeFile={onChangeFile}
      onContinue={() => setIsPreview(true)}
    />
  );
}
