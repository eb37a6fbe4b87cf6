// Creates and checks the salted hash that stands for a PIN on this device. No hash could protect
// four digits from an offline search, so the protection is the secret store and the attempt limit.
import type { Account, AccountStorage, PinVerifier } from './accountStorage';
import type { SessionServices } from './sessionServices';

/** The count has no time window, so changing the clock gains nothing. */
export const MAX_PIN_ATTEMPTS = 5;

export type PinCheck = { ok: true; token: string } | { ok: false; remainingAttempts: number };

export async function createPinVerifier(
  { createId, hashText }: SessionServices,
  pin: string
): Promise<PinVerifier> {
  const salt = createId();
  return { salt, hash: await hashText(salt + pin), failedAttemptCount: 0 };
}

export async function checkPin(
  { hashText }: SessionServices,
  storage: AccountStorage,
  account: Account,
  pin: string
): Promise<PinCheck> {
  const verifier = account.pin;
  if (!verifier || verifier.failedAttemptCount >= MAX_PIN_ATTEMPTS) {
    return { ok: false, remainingAttempts: 0 };
  }
  // The attempt is stored before the comparison, so that killing the app cannot undo it.
  const failedAttemptCount = verifier.failedAttemptCount + 1;
  await storage.savePin(account, { ...verifier, failedAttemptCount });
  if ((await hashText(verifier.salt + pin)) !== verifier.hash) {
    return { ok: false, remainingAttempts: MAX_PIN_ATTEMPTS - failedAttemptCount };
  }
  await storage.savePin(account, { ...verifier, failedAttemptCount: 0 });
  return { ok: true, token: account.token };
}
