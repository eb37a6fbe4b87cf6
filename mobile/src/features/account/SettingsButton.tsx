// The header button that opens Settings from every tab. Its badge marks a downloaded update.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppUpdate } from '@/state/appUpdate';
import { IconButton } from '@/ui';

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  const isUpdateReady = useAppUpdate() !== null;
  return (
    <IconButton
      icon="settings"
      label={t('account.settings.title')}
      badgeCount={isUpdateReady ? 1 : 0}
      onPress={() => router.navigate('/settings')}
    />
  );
}
