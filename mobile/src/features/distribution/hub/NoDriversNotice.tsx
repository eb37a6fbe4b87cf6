// Leads a bakery that has a van but no driver to inviting one.
import type { Books } from '@loafbook/core/books/books';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, usePermission } from '@/state/books';
import { Notice } from '@/ui';

function hasActiveDriver(books: Books): boolean {
  return books.findRows('member', 'role', 'driver').some((member) => member.active);
}

export function NoDriversNotice(): ReactElement | null {
  const { t } = useTranslation();
  const canInvite = usePermission('manageTeam');
  const hasDriver = useBooks(hasActiveDriver);
  if (hasDriver) return null;
  if (!canInvite) return <Notice message={t('vans.setup.noDriversAskOwner')} />;
  return (
    <Notice
      message={t('vans.setup.noDrivers')}
      action={{
        label: t('vans.setup.inviteDriver'),
        onPress: () => router.navigate('/team/invite?role=driver'),
      }}
    />
  );
}
