// Makes a person choose a PIN after signing in on a shared device, or after forgetting theirs.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/state/session';

import { AccountPage } from '../AccountPage';
import { ExitButtons } from '../ExitButtons';
import { PageHeading } from '../PageHeading';
import { PinForm } from './PinForm';

export function RequiredPinScreen(): ReactElement {
  const { t } = useTranslation();
  const { activePerson, people } = useSession();
  return (
    <AccountPage>
      <PageHeading
        title={t('lock.pin.set')}
        message={t(people.length > 1 ? 'lock.pin.sharedReason' : 'lock.pin.reason')}
      />
      {activePerson && <PinForm person={activePerson} />}
      <ExitButtons />
    </AccountPage>
  );
}
