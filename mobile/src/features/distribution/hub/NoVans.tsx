// Leads a bakery without vans to adding one.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/state/books';
import { EmptyState } from '@/ui';

export function NoVans(): ReactElement {
  const { t } = useTranslation();
  const canAddVan = usePermission('manageBakery');
  const title = t('vans.setup.noVans');
  if (!canAddVan)
    return <EmptyState drawing="box" title={title} message={t('vans.setup.noVansAskOwner')} />;
  return (
    <EmptyState
      drawing="box"
      title={title}
      message={t('vans.setup.noVansMessage')}
      action={{
        label: t('vans.setup.addVan'),
        onPress: () => router.navigate('/team/outlet/new?kind=van'),
      }}
    />
  );
}
