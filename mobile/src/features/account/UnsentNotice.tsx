// Tells whoever holds a locked or signed-out device that it still has records to send.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsentCount } from '@/state/unsentCount';
import { Notice } from '@/ui';

export function UnsentNotice(): ReactElement | null {
  const { t } = useTranslation();
  const count = useUnsentCount();
  return count > 0 ? <Notice status="info" message={t('lock.unsent', { count })} /> : null;
}
