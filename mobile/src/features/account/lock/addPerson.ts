// A new person signs in on the lock screen, so that they never hold the device unlocked.
import { create } from 'zustand';

import { lockDevice } from '@/state/session';

/** `email` prefills the lock screen's sign-in form, and is null while that form is closed. */
export const useLockSignIn = create<{ email: string | null }>(() => ({ email: null }));

export function openLockSignIn(email = ''): void {
  useLockSignIn.setState({ email });
}

export function closeLockSignIn(): void {
  useLockSignIn.setState({ email: null });
}

export function addPerson(): Promise<void> {
  openLockSignIn();
  return lockDevice();
}
