// The settings sheet's rows for the PIN, the people on this device, bakeries and sign-out.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { lockDevice, useSession } from '@/state/session';
import { closeSheet, ListCard, ListRow } from '@/ui';

import { addPerson } from './lock/addPerson';
import { SignOutButton } from './SignOutButton';

function closeSheetAndLock(): void {
  closeSheet();
  void lockDevice();
}

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const hasPin = useSession().activePerson?.hasPin;
  return (
    <>
      <ListCard>
        {hasPin && <ListRow icon="lock" title={t('lock.lockNow')} onPress={closeSheetAndLock} />}
        <ListRow
          icon="key"
          title={t(hasPin ? 'lock.pin.change' : 'lock.pin.set')}
          subtitle={t('lock.pin.hint')}
          hasChevron
          onPress={() => router.navigate('/settings/pin')}
        />
        <ListRow
          icon="user-plus"
          title={t('lock.addPerson')}
          subtitle={t('lock.addPersonHint')}
          hasChevron
          onPress={hasPin ? addPerson : () => router.navigate('/settings/pin?next=addPerson')}
        />
        <ListRow
          icon="repeat"
          title={t('account.settings.switchBakery')}
          subtitle={t('account.settings.switchBakeryHint')}
          hasChevron
          onPress={() => router.navigate('/settings/bakeries')}
        />
      </ListCard>
      <SignOutButton icon="log-out" variant="secondary" />
    </>
  );
}
