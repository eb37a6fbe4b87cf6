import { randomBytes, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

import type { Services } from '../services';

const SALT_BYTES = 16;
const DIGEST_BYTES = 32;

const computeDigest = promisify<string, Buffer, number, Buffer>(scrypt);

/** Stores the salt followed by the scrypt digest, in base64url. */
export async function setPin({ store }: Services, memberId: string, pin: string): Promise<void> {
  const salt = randomBytes(SALT_BYTES);
  const digest = await computeDigest(pin, salt, DIGEST_BYTES);
  await store.approvals.savePinHash(memberId, Buffer.concat([salt, digest]).toString('base64url'));
}
