// The ways to leave a screen that precedes a ready session.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { lockDevice, useSession } from '@/state/session';
import { Button } from '@/ui';

import { SignOutButton } from './SignOutButton';

export function ExitButtons(): ReactElement {
  const { t } = useTranslation();
  const { people, activePerson } = useSession();
  return (
    <>
      {people.length > 1 && activePerson?.hasPin && (
        <Button label={t('lock.switchPerson')} variant="dashed" size="small" onPress={lockDevice} />
      )}
      <SignOutButton variant="dashed" size="small" />
    </>
  );
}
