import type { BakeryReader, BakeryStore } from '@loafbook/server/store/bakeryStore';
import type { ExportStore, ExportTicket } from '@loafbook/server/store/exportStore';

export class MemoryExportStore implements ExportStore {
  private readonly ticketsByBakeryId = new Map<string, ExportTicket>();
  private readonly lockedBakeryIds = new Set<string>();

  constructor(private readonly bakeries: BakeryStore) {}

  async saveTicket(ticket: ExportTicket) {
    this.ticketsByBakeryId.set(ticket.bakeryId, ticket);
  }

  async consumeTicket(tokenHash: string) {
    const tickets = [...this.ticketsByBakeryId.values()];
    const ticket = tickets.find((candidate) => candidate.tokenHash === tokenHash);
    if (ticket) this.ticketsByBakeryId.delete(ticket.bakeryId);
    return ticket;
  }

  async readExclusively(bakeryId: string, callback: (reader: BakeryReader) => Promise<void>) {
    if (this.lockedBakeryIds.has(bakeryId)) return false;
    this.lockedBakeryIds.add(bakeryId);
    try {
      await this.bakeries.readConsistently(bakeryId, callback);
      return true;
    } finally {
      this.lockedBakeryIds.delete(bakeryId);
    }
  }
}
