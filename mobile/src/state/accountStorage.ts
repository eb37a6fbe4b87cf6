// The signed-in account and the device's id, as they are kept between launches.
import { ROLES } from '@loafbook/core/permissions';
import { z } from 'zod';

import type { SecretStore } from '@/device/secrets.types';
import { CorruptValueError } from '@/device/storage.types';
import type { StoredValues } from '@/sync/storedValues';

import type { SessionServices } from './sessionServices';

const DEVICE_ID_KEY = 'deviceId';
const PROFILE_KEY = 'account';

const profileSchema = z.object({
  userId: z.string(),
  email: z.string(),
  memberships: z.array(
    z.object({
      bakeryId: z.string(),
      bakeryName: z.string(),
      memberId: z.string(),
      role: z.enum(ROLES),
    })
  ),
  /** The open bakery. Null until one is created, joined or chosen. */
  bakeryId: z.string().nullable(),
});

export interface Account extends z.output<typeof profileSchema> {
  token: string;
}

/** The name includes the user, so that no crash can pair one user's queue with another's token. */
function getTokenName(userId: string): string {
  return `token-${userId}`;
}

export class AccountStorage {
  private constructor(
    private readonly values: StoredValues,
    private readonly secrets: SecretStore,
    readonly deviceId: string
  ) {}

  static async load(values: StoredValues, services: SessionServices): Promise<AccountStorage> {
    let deviceId = await values.readValue(DEVICE_ID_KEY, z.string());
    if (!deviceId) {
      deviceId = services.createId();
      await values.writeValue(DEVICE_ID_KEY, deviceId);
    }
    return new AccountStorage(values, services.secrets, deviceId);
  }

  async loadAccount(): Promise<Account | null> {
    const profile = await this.values.readValue(PROFILE_KEY, profileSchema);
    if (!profile) return null;
    try {
      const token = await this.secrets.getSecret(getTokenName(profile.userId));
      return token ? { ...profile, token } : null;
    } catch (error) {
      if (error instanceof CorruptValueError) return null;
      throw error;
    }
  }

  async saveAccount({ token, ...profile }: Account): Promise<void> {
    await this.secrets.setSecret(getTokenName(profile.userId), token);
    await this.values.writeValue(PROFILE_KEY, profile);
  }

  async removeAccount({ userId }: Account): Promise<void> {
    await this.secrets.removeSecret(getTokenName(userId));
    await this.values.removeValues([PROFILE_KEY]);
  }
}
