// The header button that opens Settings from every tab.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/ui';

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="settings"
      label={t('account.settings.title')}
      onPress={() => router.navigate('/settings')}
    />
  );
}
