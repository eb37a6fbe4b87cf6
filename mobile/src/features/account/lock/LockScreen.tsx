// Lets a person choose their name and enter their PIN, or sign in with a mailed code.
import { type ReactElement, useEffect, useState } from 'react';

import { useSession } from '@/state/session';

import { SignInScreen } from '../SignInScreen';
import { closeLockSignIn, useLockSignIn } from './addPerson';
import { PeoplePage } from './PeoplePage';
import { UnlockPage } from './UnlockPage';

export function LockScreen(): ReactElement {
  const { people, activePerson } = useSession();
  const { email } = useLockSignIn();
  const [selectedId, setSelectedId] = useState(
    people.length === 1 ? activePerson?.accountId : undefined
  );
  const person = people.find(({ accountId }) => accountId === selectedId);

  useEffect(() => closeLockSignIn, []);

  if (email !== null) return <SignInScreen initialEmail={email} onCancel={closeLockSignIn} />;
  if (!person) return <PeoplePage onSelect={setSelectedId} />;
  return <UnlockPage person={person} onBack={() => setSelectedId(undefined)} />;
}
