// The accounts on this device and the members whose data it holds, as kept between launches.
import { deriveRowId } from '@loafbook/core/ids';
import { ROLES } from '@loafbook/core/permissions';
import { z } from 'zod';

import type { SecretStore } from '@/device/secrets.types';
import { CorruptValueError } from '@/device/storage.types';
import type { SyncIdentity } from '@/sync/environment';
import type { StoredValues } from '@/sync/storedValues';

import type { SessionServices } from './sessionServices';

const DEVICE_ID_KEY = 'deviceId';
const DIRECTORY_KEY = 'accounts';

const profileSchema = z.object({
  /** Identifies one sign-in. The same user gets a new id with each token. */
  id: z.string(),
  userId: z.string(),
  email: z.string(),
  name: z.string(),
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
  isPinRequired: z.boolean(),
  /** A signed-out account stays until its queues are sent and its token is revoked. */
  isSignedOut: z.boolean(),
});
export type Profile = z.output<typeof profileSchema>;

const storedMemberSchema = z.object({
  userId: z.string(),
  bakeryId: z.string(),
  memberId: z.string(),
});
/** A member who has a queue on this device. The entry outlives their account's token. */
export type StoredMember = z.output<typeof storedMemberSchema>;

const directorySchema = z.object({
  activeId: z.string().nullable(),
  profiles: z.array(profileSchema),
  members: z.array(storedMemberSchema),
});
type Directory = z.output<typeof directorySchema>;
const EMPTY_DIRECTORY: Directory = { activeId: null, profiles: [], members: [] };

export interface PinVerifier {
  salt: string;
  hash: string;
  failedAttemptCount: number;
}

/** One secret holds both, so that damage to the verifier cannot leave the token unguarded. */
interface AccountSecret {
  token: string;
  pin: PinVerifier | null;
}

export type Account = Profile & AccountSecret;

function getSecretName(accountId: string): string {
  return `account-${accountId}`;
}

/** Callers must not overlap writes. */
export class AccountStorage {
  private directory = EMPTY_DIRECTORY;
  private readonly accountSecrets = new Map<string, AccountSecret>();

  private constructor(
    private readonly values: StoredValues,
    private readonly secrets: SecretStore,
    private readonly deviceId: string
  ) {}

  static async open(values: StoredValues, services: SessionServices): Promise<AccountStorage> {
    let deviceId = await values.readValue(DEVICE_ID_KEY, z.string());
    if (!deviceId) {
      deviceId = services.createId();
      await values.writeValue(DEVICE_ID_KEY, deviceId);
    }
    return new AccountStorage(values, services.secrets, deviceId);
  }

  /** Reads storage again, since another browser tab may have changed it. */
  async loadAccounts(): Promise<void> {
    const directory = await this.values.readValue(DIRECTORY_KEY, directorySchema);
    this.directory = directory ?? EMPTY_DIRECTORY;
    this.accountSecrets.clear();
    for (const { id } of this.directory.profiles) {
      try {
        const text = await this.secrets.getSecret(getSecretName(id));
        if (text) this.accountSecrets.set(id, JSON.parse(text) as AccountSecret);
      } catch (error) {
        if (!(error instanceof CorruptValueError)) throw error;
      }
    }
  }

  /** Oldest first, signed-out accounts included. */
  listAccounts(): Account[] {
    return this.directory.profiles.flatMap((profile) => {
      const secret = this.accountSecrets.get(profile.id);
      return secret ? [{ ...profile, ...secret }] : [];
    });
  }

  listSignedInAccounts(): Account[] {
    return this.listAccounts().filter((account) => !account.isSignedOut);
  }

  findSignedInAccount(accountId: string | null): Account | undefined {
    return this.listSignedInAccounts().find(({ id }) => id === accountId);
  }

  findActiveAccount(): Account | undefined {
    return this.findSignedInAccount(this.directory.activeId);
  }

  listMembers(): StoredMember[] {
    return this.directory.members;
  }

  /**
   * Members of one device do not see each other's queues, so each needs its own `deviceId` for the
   * server to recognise a record that another of them has made late.
   */
  getIdentity({ bakeryId, memberId }: StoredMember): SyncIdentity {
    return { bakeryId, memberId, deviceId: deriveRowId(this.deviceId, memberId) };
  }

  async addMember(member: StoredMember): Promise<void> {
    const { members } = this.directory;
    if (members.some(({ memberId }) => memberId === member.memberId)) return;
    await this.updateDirectory({ members: [...members, member] });
  }

  /** Makes the account active, and signs out any earlier sign-in of the same user. */
  async addAccount({ token, pin, ...profile }: Account): Promise<void> {
    await this.saveSecret(profile.id, { token, pin });
    const earlierProfiles = this.directory.profiles.map((other) =>
      other.userId === profile.userId ? { ...other, isSignedOut: true } : other
    );
    await this.updateDirectory({ activeId: profile.id, profiles: [...earlierProfiles, profile] });
  }

  setActiveAccount(activeId: string): Promise<void> {
    return this.updateDirectory({ activeId });
  }

  updateProfile(accountId: string, changes: Partial<Profile>): Promise<void> {
    const profiles = this.directory.profiles.map((profile) =>
      profile.id === accountId ? { ...profile, ...changes } : profile
    );
    return this.updateDirectory({ profiles });
  }

  savePin({ id, token }: Account, pin: PinVerifier | null): Promise<void> {
    return this.saveSecret(id, { token, pin });
  }

  async removeAccount(accountId: string): Promise<void> {
    await this.secrets.removeSecret(getSecretName(accountId));
    this.accountSecrets.delete(accountId);
    const profiles = this.directory.profiles.filter(({ id }) => id !== accountId);
    await this.updateDirectory({ profiles });
  }

  private async saveSecret(accountId: string, secret: AccountSecret): Promise<void> {
    await this.secrets.setSecret(getSecretName(accountId), JSON.stringify(secret));
    this.accountSecrets.set(accountId, secret);
  }

  private async updateDirectory(changes: Partial<Directory>): Promise<void> {
    const directory = { ...this.directory, ...changes };
    await this.values.writeValue(DIRECTORY_KEY, directory);
    this.directory = directory;
  }
}
