// Offers to restart the web app in a version that has been downloaded.
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppUpdate } from '@/state/appUpdate';
import { Notice } from '@/ui';

export function UpdateNotice(): ReactElement | null {
  const { t } = useTranslation();
  const applyUpdate = useAppUpdate();
  const [isUpdating, setIsUpdating] = useState(false);

  useEffect(() => {
    if (!isUpdating) return;
    const restart = new AbortController();
    applyUpdate?.(restart.signal);
    // Activation can be slow, and a user who has left this sheet may be making a sale.
    return () => restart.abort();
  }, [isUpdating, applyUpdate]);

  if (!applyUpdate) return null;
  if (isUpdating) return <Notice message={t('settings.update.restarting')} />;
  return (
    <Notice
      title={t('settings.update.title')}
      message={t('settings.update.message')}
      action={{ label: t('settings.update.action'), onPress: () => setIsUpdating(true) }}
    />
  );
}
