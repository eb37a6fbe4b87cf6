// Signs the active person out, after a warning if they have unsent records.
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '@/state/session';
import { useUnsentCount } from '@/state/unsentCount';
import { Button, requestConfirmation } from '@/ui';

export function SignOutButton(
  buttonProps: Pick<ComponentProps<typeof Button>, 'icon' | 'variant' | 'size'>
): ReactElement {
  const { t } = useTranslation();
  const count = useUnsentCount('activePerson');

  async function requestSignOut(): Promise<void> {
    const isConfirmed =
      count === 0 ||
      (await requestConfirmation({
        title: t('account.signOut.unsentTitle', { count }),
        message: t('account.signOut.unsentMessage', { count }),
        confirmLabel: t('account.signOut.confirm'),
        cancelLabel: t('account.signOut.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) await signOut();
  }

  return <Button {...buttonProps} label={t('account.signOut.action')} onPress={requestSignOut} />;
}
