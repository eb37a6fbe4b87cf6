// The lock screen's PIN entry for one person.
import { PIN_LENGTH } from '@loafbook/core/team/pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { unlockDevice } from '@/state/session';
import type { Person } from '@/state/sessionStore';
import { Button, Column, Icon, LeadCard, PinPad, Row, Text, useHaptics } from '@/ui';

import { AccountPage } from '../AccountPage';
import { openLockSignIn } from './addPerson';
import { describeMembership } from './describeMembership';

interface UnlockPageProps {
  person: Person;
  onBack: () => void;
}

export function UnlockPage({ person, onBack }: UnlockPageProps): ReactElement {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const [error, setError] = useState<string>();

  async function submitPin(pin: string): Promise<void> {
    const result = await unlockDevice(person.accountId, pin);
    playHaptic(result.ok ? 'success' : 'error');
    if (!result.ok) setError(result.message);
  }

  return (
    <AccountPage>
      <LeadCard color="yellow">
        <Row gap="md">
          <Icon name="lock" size="large" />
          <Column flex={1} gap="none">
            <Text role="heading" variant="button">
              {person.name}
            </Text>
            <Text>{describeMembership(person)}</Text>
          </Column>
        </Row>
      </LeadCard>
      <PinPad label={t('lock.enterPin')} length={PIN_LENGTH} error={error} onSubmit={submitPin} />
      <Row align="stretch">
        <Button
          label={t('lock.someoneElse')}
          variant="dashed"
          size="small"
          flex={1}
          onPress={onBack}
        />
        <Button
          label={t('lock.forgotPin')}
          variant="dashed"
          size="small"
          flex={1}
          onPress={() => openLockSignIn(person.email)}
        />
      </Row>
    </AccountPage>
  );
}
