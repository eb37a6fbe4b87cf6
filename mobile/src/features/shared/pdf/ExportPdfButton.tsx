// The button that exports a PDF, with a spinner while the file is being made.
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui';

import { usePdfExport, type BuildPdfContent } from './usePdfExport';

interface ExportPdfButtonProps extends Partial<
  Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'size' | 'flex' | 'isDisabled'>
> {
  buildContent: BuildPdfContent;
}

export function ExportPdfButton({
  buildContent,
  label,
  ...buttonProps
}: ExportPdfButtonProps): ReactElement {
  const { t } = useTranslation();
  const { exportPdf, isExporting } = usePdfExport(buildContent);
  return (
    <Button
      {...buttonProps}
      label={label ?? t('pdf.export')}
      icon="download"
      isLoading={isExporting}
      onPress={() => void exportPdf()}
    />
  );
}
