// The one export button. It asks for the format if the screen has both a PDF and a CSV.
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, ListRow, PickerModal } from '@/ui';

import { shareCsv, sharePdf, type BuildCsvContent, type BuildPdfContent } from './exportFiles';
import { useExportTask } from './useExportTask';

const FORMAT_ICONS = { pdf: 'file-text', csv: 'grid' } as const;

interface ExportFormat {
  name: keyof typeof FORMAT_ICONS;
  exportFile: () => Promise<void>;
}

interface ExportButtonProps extends Partial<
  Pick<
    ComponentProps<typeof Button>,
    'label' | 'variant' | 'size' | 'flex' | 'canGrow' | 'isDisabled'
  >
> {
  buildPdf?: BuildPdfContent;
  buildCsv?: BuildCsvContent;
}

export function ExportButton({
  buildPdf,
  buildCsv,
  label,
  ...buttonProps
}: ExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const { runExport, isExporting } = useExportTask();
  const [isChoosing, setIsChoosing] = useState(false);

  const formats: ExportFormat[] = [];
  if (buildPdf) formats.push({ name: 'pdf', exportFile: async () => sharePdf(await buildPdf()) });
  if (buildCsv) formats.push({ name: 'csv', exportFile: async () => shareCsv(await buildCsv()) });
  const onlyFormat = formats.length === 1 ? formats[0] : undefined;

  function selectFormat({ exportFile }: ExportFormat): void {
    setIsChoosing(false);
    void runExport(exportFile);
  }

  return (
    <>
      <Button
        {...buttonProps}
        label={
          label ?? t(onlyFormat ? `exports.formats.${onlyFormat.name}.action` : 'exports.action')
        }
        icon="download"
        isLoading={isExporting}
        onPress={() => (onlyFormat ? selectFormat(onlyFormat) : setIsChoosing(true))}
      />
      {isChoosing && (
        <PickerModal
          isCompact
          title={t('exports.chooseFormat')}
          onClose={() => setIsChoosing(false)}
        >
          <ListCard>
            {formats.map((format) => (
              <ListRow
                key={format.name}
                icon={FORMAT_ICONS[format.name]}
                title={t(`exports.formats.${format.name}.title`)}
                subtitle={t(`exports.formats.${format.name}.hint`)}
                onPress={() => selectFormat(format)}
              />
            ))}
          </ListCard>
        </PickerModal>
      )}
    </>
  );
}
