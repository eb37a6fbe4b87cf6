// The first step of an import: choose a file, or download the template.
import type { ImportKind } from '@loafbook/core/imports/columns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Sheet, Text } from '@/ui';

import { ExportButton } from '../shared/export/ExportButton';
import { SubmitFooter } from '../shared/SubmitFooter';
import { IMPORTERS } from './importers';
import { useImportFile, type LoadedFile } from './useImportFile';

interface FileStepProps {
  kind: ImportKind;
  onLoad: (file: LoadedFile) => void;
}

export function FileStep({ kind, onLoad }: FileStepProps): ReactElement {
  const { t } = useTranslation();
  const { isReading, errorMessage, chooseFile } = useImportFile(onLoad);
  const { template } = IMPORTERS[kind];
  const title = t(`imports.${kind}.title`);
  return (
    <Sheet
      title={title}
      overline={t('imports.file.overline')}
      footer={
        <SubmitFooter
          icon="upload"
          label={t('imports.file.choose')}
          errorMessage={errorMessage}
          isLoading={isReading}
          onPress={chooseFile}
        />
      }
    >
      <EmptyState
        drawing={kind === 'items' ? 'sack' : 'box'}
        title={t('imports.file.heading')}
        message={t(`imports.${kind}.message`)}
      />
      <ExportButton
        variant="secondary"
        label={t('imports.file.template')}
        buildCsv={() => ({ title, rows: [template.header, ...template.rows] })}
      />
      <Text color="secondary" align="center">
        {t('imports.file.limits')}
      </Text>
    </Sheet>
  );
}
