// The step that matches a file's columns to fields by hand.
import { listFields, type ImportKind } from '@loafbook/core/imports/columns';
import { findLayoutError, listUnusedHeaders, NO_HEADER_INDEX } from '@loafbook/core/imports/layout';
import { HEADER_SEARCH_ROW_COUNT, type Cell } from '@loafbook/core/imports/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet } from '@/ui';

import { SubmitFooter } from '../shared/SubmitFooter';
import { truncateText } from './describeRow';
import { IndexPickerField } from './IndexPickerField';
import type { LoadedFile } from './useImportFile';
import type { LayoutControls } from './useLayout';

const NO_COLUMN_INDEX = -1;
const SAMPLE_ROW_COUNT = 3;

function joinCells(cells: readonly Cell[]): string {
  return truncateText(cells.filter((cell) => cell !== '').join(' · '));
}

interface ColumnsStepProps {
  kind: ImportKind;
  file: LoadedFile;
  controls: LayoutControls;
  onChangeFile: () => void;
  onContinue: () => void;
}

export function ColumnsStep({
  kind,
  file,
  controls,
  onChangeFile,
  onContinue,
}: ColumnsStepProps): ReactElement {
  const { t } = useTranslation();
  const { layout, worksheet, headerIndex, selectHeader, selectColumn } = controls;
  const error = findLayoutError(layout);
  const unusedHeaders = joinCells(listUnusedHeaders(layout));
  const sampleRows = layout.rows.slice(0, SAMPLE_ROW_COUNT);
  const columnOptions = layout.header.map((cell, index) => ({
    value: index,
    label: joinCells([cell]) || t('imports.columns.unnamed', { number: index + 1 }),
    description: joinCells(sampleRows.map(({ cells }) => cells[index] ?? '')),
  }));
  const headerOptions = worksheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row, index) => ({
    value: index,
    label: t('imports.row', { row: row.rowNumber }),
    description: joinCells(row.cells),
  }));

  return (
    <Sheet
      title={t('imports.columns.title')}
      overline={file.name}
      isDirty
      footer={
        <SubmitFooter
          label={t('imports.columns.continue')}
          errorMessage={error ? t(`imports.fileErrors.${error}`) : null}
          isDisabled={error !== undefined}
          onPress={onContinue}
        />
      }
    >
      {unusedHeaders !== '' && (
        <Notice title={t('imports.columns.unused')} message={unusedHeaders} />
      )}
      {file.worksheets.length > 1 && (
        <IndexPickerField
          label={t('imports.columns.worksheet')}
          options={file.worksheets.map(({ name }, index) => ({ value: index, label: name }))}
          value={file.worksheets.indexOf(worksheet)}
          onChange={(index) => selectHeader(file.worksheets[index] ?? worksheet)}
        />
      )}
      {listFields(kind).map((field) => {
        const index = layout.mapping[field] ?? NO_COLUMN_INDEX;
        const isAmbiguous = index === 'ambiguous';
        return (
          <IndexPickerField
            key={field}
            label={t(`imports.fields.${field}`)}
            hint={isAmbiguous ? undefined : columnOptions[index]?.description}
            error={isAmbiguous ? t('imports.columns.ambiguous') : undefined}
            options={[
              { value: NO_COLUMN_INDEX, label: t('imports.columns.none') },
              ...columnOptions,
            ]}
            value={isAmbiguous ? null : index}
            onChange={(value) => selectColumn(field, value === NO_COLUMN_INDEX ? undefined : value)}
          />
        );
      })}
      <IndexPickerField
        label={t('imports.columns.header')}
        options={[
          { value: NO_HEADER_INDEX, label: t('imports.columns.noHeader') },
          ...headerOptions,
        ]}
        value={headerIndex}
        onChange={(index) => selectHeader(worksheet, index)}
      />
      <Button variant="secondary" label={t('imports.file.change')} onPress={onChangeFile} />
    </Sheet>
  );
}
