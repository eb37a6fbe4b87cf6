import type { Instant } from '@loafbook/core/calendar';
import type { ApprovalStore, StoredApprovalKey } from '@loafbook/server/store/approvalStore';

export class MemoryApprovalStore implements ApprovalStore {
  private readonly pinHashesByMemberId = new Map<string, string>();
  private readonly keysById = new Map<string, StoredApprovalKey>();

  async savePinHash(memberId: string, pinHash: string) {
    this.pinHashesByMemberId.set(memberId, pinHash);
  }

  async findPinHash(memberId: string) {
    return this.pinHashesByMemberId.get(memberId);
  }

  async saveKey(key: StoredApprovalKey) {
    this.keysById.set(key.id, key);
  }

  async findKeys(keyIds: readonly string[]) {
    return keyIds.flatMap((id) => this.keysById.get(id) ?? []);
  }

  deleteExpired(now: Instant) {
    for (const [id, { expiresAt }] of this.keysById) if (expiresAt < now) this.keysById.delete(id);
  }
}
