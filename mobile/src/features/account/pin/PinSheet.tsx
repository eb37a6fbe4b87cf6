// Sets or changes the PIN. With `?next=addPerson`, another person's sign-in follows.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/state/session';
import { closeSheet, Sheet, showToast, Text } from '@/ui';

import { addPerson } from '../lock/addPerson';
import { PinForm } from './PinForm';

export function PinSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { activePerson } = useSession();
  const isAddingPerson = useLocalSearchParams<{ next?: string }>().next === 'addPerson';

  function handleSaved(): void {
    closeSheet();
    if (isAddingPerson) void addPerson();
    else showToast(t('lock.pin.saved'));
  }

  if (!activePerson) return null;
  return (
    <Sheet
      title={t(activePerson.hasPin ? 'lock.pin.change' : 'lock.pin.set')}
      overline={activePerson.name}
    >
      <Text color="secondary">
        {t(isAddingPerson ? 'lock.pin.sharedReason' : 'lock.pin.reason')}
      </Text>
      <PinForm person={activePerson} onSaved={handleSaved} />
    </Sheet>
  );
}
