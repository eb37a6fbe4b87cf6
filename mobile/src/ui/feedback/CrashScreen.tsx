// The error boundary's fallback, shown when rendering throws.
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../cards/EmptyState';
import { Screen } from '../layout/Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        drawing="egg"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.retry'), onPress: retry }}
      />
    </Screen>
  );
}
