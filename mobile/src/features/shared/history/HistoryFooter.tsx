// The end of a history list while older pages remain: how far back it reaches, and a way to go on.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryProgress } from '@/state/history';
import { Button, Column, Notice, Text } from '@/ui';

import { useHistoryTimeFormat } from './useHistoryTimeFormat';

export function HistoryFooter({
  status,
  completeAfter,
  loadMore,
}: HistoryProgress): ReactElement | null {
  const { t } = useTranslation();
  const formatTime = useHistoryTimeFormat();
  if (status === 'complete' || status === 'offline') return null;
  if (status === 'failed') {
    return (
      <Notice
        status="error"
        message={t('history.failed')}
        action={{ label: t('history.retry'), onPress: loadMore }}
      />
    );
  }
  return (
    <Column gap="sm">
      {completeAfter ? (
        <Text variant="caption" color="secondary" align="center">
          {t('history.searchedTo', { time: formatTime(completeAfter) })}
        </Text>
      ) : null}
      <Button
        variant="secondary"
        size="small"
        label={t('history.loadMore')}
        isLoading={status === 'loading'}
        onPress={loadMore}
      />
    </Column>
  );
}
