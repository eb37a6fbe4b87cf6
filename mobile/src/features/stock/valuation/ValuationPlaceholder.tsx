// What the valuation shows without lines: why there are none, and what to do next.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureMessage } from '@/state/failureMessages';
import { useIsOnline } from '@/state/syncStatus';
import { EmptyState, Notice, Spinner } from '@/ui';

import type { ValuationLines } from './useValuationLines';

interface ValuationPlaceholderProps {
  valuation: ValuationLines;
  isFiltered: boolean;
}

export function ValuationPlaceholder({
  valuation,
  isFiltered,
}: ValuationPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isLoaded, error, reloadLines } = valuation;

  if (!isLoaded) {
    if (!isOnline) return <Notice status="warning" message={t('valuation.offline')} />;
    if (!error) return <Spinner />;
    const action = { label: t('valuation.retry'), onPress: reloadLines };
    return <Notice status="error" message={getFailureMessage(error.code)} action={action} />;
  }
  if (isFiltered) return <Notice message={t('valuation.noMatches')} />;
  return (
    <EmptyState
      drawing="sack"
      title={t('valuation.empty.title')}
      message={t('valuation.empty.message')}
      action={{ label: t('stock.receive.title'), onPress: () => router.push('/stock/receive') }}
    />
  );
}
