// What a driver's till shows until they accept a load.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui';

export function NoLoad(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      drawing="box"
      title={t('trip.noLoad.title')}
      message={t('trip.noLoad.message')}
      action={{ label: t('trip.noLoad.action'), onPress: () => router.navigate('/trip') }}
    />
  );
}
