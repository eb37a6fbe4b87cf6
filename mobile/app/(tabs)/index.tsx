import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Drawing, Screen } from '@/ui';

export default function HomeRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <Drawing name="loaf" size={120} />
    </Screen>
  );
}
