// The header button that locks a shared device for the next person.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { lockDevice, useSession } from '@/state/session';
import { IconButton } from '@/ui';

export function SwitchPersonButton(): ReactElement | null {
  const { t } = useTranslation();
  const { people } = useSession();
  if (people.length < 2) return null;
  return <IconButton icon="lock" label={t('lock.switchPerson')} onPress={lockDevice} />;
}
