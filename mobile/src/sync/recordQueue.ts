// One member's unacknowledged records, stored as one value each.
import { deriveRowId } from '@loafbook/core/ids';
import { recordEnvelopeSchema, type RecordEnvelope } from '@loafbook/core/records/envelope';
import { z } from 'zod';

import { createReceiptSeries, receiptSeriesSchema, type ReceiptSeries } from './receiptSeries';
import { SentLog } from './sentLog';
import { formatKeyIndex, type StoredValues } from './storedValues';

const ENTRY_PREFIX = 'record/';
const SUMMARY_KEY = 'summary';
const MAX_ACKNOWLEDGED_FINGERPRINTS = 100;

/** Stored inside each entry, so one atomic write saves a record and uses up its receipt number. */
const countersSchema = z.object({
  lastIndex: z.int(),
  receiptSeries: receiptSeriesSchema,
  quarantinedCount: z.int(),
});
type Counters = z.output<typeof countersSchema>;

const entrySchema = z.object({ record: recordEnvelopeSchema, counters: countersSchema });
type Entry = z.output<typeof entrySchema>;

/** What must outlive the entries once they are removed. */
const summarySchema = z.object({
  counters: countersSchema,
  acknowledged: z.array(z.object({ id: z.string(), fingerprint: z.string() })),
});
type Summary = z.output<typeof summarySchema>;

function getEntryKey({ record, counters }: Entry): string {
  return `${ENTRY_PREFIX}${formatKeyIndex(counters.lastIndex)}/${record.id}`;
}

/** Hashes what the user entered. The time and receipt number differ between two taps. */
export function calculateFingerprint({ id, type, data }: RecordEnvelope): string {
  return deriveRowId(id, JSON.stringify([type, { ...(data as object), receiptNumber: undefined }]));
}

export class RecordQueue {
  /** Keys of acknowledged entries that are still in storage. */
  private obsoleteKeys: string[] = [];
  /** The accepted ones among them, until they are in `sentLog`. */
  private unloggedRecords: RecordEnvelope[] = [];
  private records: readonly RecordEnvelope[] | undefined;

  private constructor(
    private readonly values: StoredValues,
    readonly sentLog: SentLog,
    private entries: Entry[],
    private counters: Counters,
    private acknowledged: Summary['acknowledged'],
    private quarantinedCount: number
  ) {}

  static async load(values: StoredValues, createId: () => string): Promise<RecordQueue> {
    const summary = await values.readValue(SUMMARY_KEY, summarySchema);
    const keys = await values.listKeys(ENTRY_PREFIX);
    const storedEntries = await Promise.all(keys.map((key) => values.readValue(key, entrySchema)));
    const entries = storedEntries.filter((entry) => entry !== undefined);
    const quarantinedCount = await values.countQuarantinedValues(ENTRY_PREFIX);

    const lastEntry = entries.at(-1);
    const isEntryNewer = (lastEntry?.counters.lastIndex ?? 0) > (summary?.counters.lastIndex ?? 0);
    const latest = (isEntryNewer ? lastEntry : summary)?.counters;
    // A newly quarantined entry may have used the next receipt number, so a new series starts.
    const receiptSeries =
      latest?.quarantinedCount === quarantinedCount
        ? latest.receiptSeries
        : createReceiptSeries(createId());
    const counters = { lastIndex: latest?.lastIndex ?? 0, receiptSeries, quarantinedCount };
    return new RecordQueue(
      values,
      await SentLog.load(values),
      entries,
      counters,
      summary?.acknowledged ?? [],
      quarantinedCount
    );
  }

  /** Oldest first. The array is the same object until the queue changes. */
  listRecords(): readonly RecordEnvelope[] {
    this.records ??= this.entries.map((entry) => entry.record);
    return this.records;
  }

  getReceiptSeries(): ReceiptSeries {
    return this.counters.receiptSeries;
  }

  getQuarantinedCount(): number {
    return this.quarantinedCount;
  }

  /** Returns the fingerprint of the queued or recently acknowledged record with this id. */
  findFingerprint(recordId: string): string | undefined {
    const entry = this.findEntry(recordId);
    if (entry) return calculateFingerprint(entry.record);
    return this.acknowledged.find(({ id }) => id === recordId)?.fingerprint;
  }

  /** Resolves once the record is durable. A failed write changes nothing. */
  async appendRecord(record: RecordEnvelope, receiptSeries: ReceiptSeries): Promise<void> {
    const counters = { ...this.counters, lastIndex: this.counters.lastIndex + 1, receiptSeries };
    // The copy equals what a restart would read, and the caller cannot mutate it.
    const entry = JSON.parse(JSON.stringify({ record, counters })) as Entry;
    await this.values.writeValue(getEntryKey(entry), entry);
    this.counters = counters;
    this.setEntries([...this.entries, entry]);
  }

  /** Removes the records from memory and returns their count. `flushRemovals` makes it durable. */
  acknowledgeRecords(recordIds: ReadonlySet<string>, rejectedIds: ReadonlySet<string>): number {
    const removedEntries = this.entries.filter((entry) => recordIds.has(entry.record.id));
    if (removedEntries.length === 0) return 0;
    this.setEntries(this.entries.filter((entry) => !recordIds.has(entry.record.id)));
    this.obsoleteKeys = [...this.obsoleteKeys, ...removedEntries.map(getEntryKey)];
    // A rejected record may have been entered again since, so it must never be sent again.
    const acceptedRecords = removedEntries
      .map(({ record }) => record)
      .filter(({ id }) => !rejectedIds.has(id));
    this.unloggedRecords = [...this.unloggedRecords, ...acceptedRecords];
    const fingerprints = removedEntries
      .slice(-MAX_ACKNOWLEDGED_FINGERPRINTS)
      .map(({ record }) => ({ id: record.id, fingerprint: calculateFingerprint(record) }));
    this.acknowledged = [...this.acknowledged, ...fingerprints].slice(
      -MAX_ACKNOWLEDGED_FINGERPRINTS
    );
    return removedEntries.length;
  }

  /** Moves acknowledged entries to `sentLog`, after saving the counters that they carry. */
  async flushRemovals(): Promise<void> {
    const keys = this.obsoleteKeys;
    if (keys.length === 0) return;
    const summary: Summary = { counters: this.counters, acknowledged: this.acknowledged };
    await this.values.writeValue(SUMMARY_KEY, summary);
    const records = this.unloggedRecords;
    await this.sentLog.appendRecords(records);
    this.unloggedRecords = this.unloggedRecords.slice(records.length);
    await this.values.removeValues(keys);
    this.obsoleteKeys = this.obsoleteKeys.slice(keys.length);
  }

  /** Takes a record that can never be acknowledged out of the queue, and keeps it in storage. */
  async quarantineRecord(recordId: string): Promise<void> {
    const entry = this.findEntry(recordId);
    if (!entry) return;
    await this.values.quarantineValue(getEntryKey(entry));
    this.quarantinedCount += 1;
    this.setEntries(this.entries.filter((otherEntry) => otherEntry !== entry));
  }

  private findEntry(recordId: string): Entry | undefined {
    return this.entries.find((entry) => entry.record.id === recordId);
  }

  private setEntries(entries: Entry[]): void {
    this.entries = entries;
    this.records = undefined;
  }
}
