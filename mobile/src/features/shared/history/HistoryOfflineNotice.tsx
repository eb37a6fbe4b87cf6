// States which part of a history the device can show while it is offline.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryProgress } from '@/state/history';
import { Notice } from '@/ui';

import { useHistoryTimeFormat } from './useHistoryTimeFormat';

export function HistoryOfflineNotice({
  status,
  completeAfter,
}: HistoryProgress): ReactElement | null {
  const { t } = useTranslation();
  const formatTime = useHistoryTimeFormat();
  if (status !== 'offline') return null;
  const message = completeAfter
    ? t('history.offlineAfter', { time: formatTime(completeAfter) })
    : t('history.offline');
  return <Notice status="warning" message={message} />;
}
