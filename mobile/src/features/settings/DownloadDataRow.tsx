// The Owner's download of all the bakery's data.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { shareRemoteFile } from '@/device/shareFile';
import { useIsOnline } from '@/state/syncStatus';
import { getWorkspace } from '@/state/workspace';
import { ListRow, showToast, Spinner } from '@/ui';

import { useExportTask } from '../shared/export/useExportTask';

export function DownloadDataRow(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { runExport, isExporting } = useExportTask();

  async function downloadData(): Promise<void> {
    const { url, fileName } = await getWorkspace().engine.transport.createExportLink();
    const outcome = await shareRemoteFile({ url, name: fileName, mimeType: 'application/zip' });
    if (outcome === 'downloaded') showToast(t('exports.allData.started'));
  }

  return (
    <ListRow
      icon="download"
      title={t('exports.allData.title')}
      subtitle={t(isOnline ? 'exports.allData.hint' : 'exports.allData.offline')}
      trailing={isExporting && <Spinner />}
      onPress={isOnline && !isExporting ? () => void runExport(downloadData) : undefined}
    />
  );
}
