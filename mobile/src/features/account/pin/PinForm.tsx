// Sets the active person's PIN: the current one if there is one, then the new one twice.
import { PIN_LENGTH } from '@loafbook/core/team/pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { setPin, verifyPin } from '@/state/session';
import type { Person } from '@/state/sessionStore';
import { PinPad, Text, useHaptics } from '@/ui';

interface PinFormProps {
  person: Person;
  onSaved?: () => void;
}

interface Progress {
  step: 'current' | 'new' | 'repeat';
  currentPin?: string;
  newPin?: string;
  error?: string;
}

export function PinForm({ person, onSaved }: PinFormProps): ReactElement {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const [{ step, currentPin, newPin, error }, setProgress] = useState<Progress>({
    step: person.hasPin ? 'current' : 'new',
  });

  function showError(message: string): void {
    playHaptic('error');
    setProgress({ step: step === 'repeat' ? 'new' : step, currentPin, error: message });
  }

  async function checkCurrentPin(pin: string): Promise<void> {
    const result = await verifyPin(person.accountId, pin);
    if (result.ok) setProgress({ step: 'new', currentPin: pin });
    else showError(result.message);
  }

  async function saveNewPin(pin: string): Promise<void> {
    if (pin !== newPin) return showError(t('lock.pin.mismatch'));
    const result = await setPin(pin, currentPin);
    if (result.ok) return onSaved?.();
    const isOffline = 'code' in result && result.code === 'unreachable';
    showError(isOffline ? t('lock.pin.offline') : result.message);
  }

  const submitHandlers = {
    current: checkCurrentPin,
    new: (pin: string) => setProgress({ step: 'repeat', currentPin, newPin: pin }),
    repeat: saveNewPin,
  };
  return (
    <>
      <PinPad
        label={t(`lock.pin.${step}`)}
        length={PIN_LENGTH}
        error={error}
        onSubmit={submitHandlers[step]}
      />
      <Text variant="caption" color="secondary">
        {t('lock.pin.otherDevices')}
      </Text>
    </>
  );
}
