// The stored copy of the confirmed rows: a chunked checkpoint, then a journal of pulled pages.
// Storage has no multi-key transaction, so each state change is the write of a single value.
import { ROW_KINDS } from '@loafbook/core/books/tables';
import { z } from 'zod';

import type { SecretStore } from '../device/secrets.types';
import { packChanges, packedChangesSchema } from './packedChanges';
import type { Page } from './page';
import { SecureRecipes } from './secureRecipes';
import type { StoredValues } from './storedValues';

const MANIFEST_KEY = 'manifest';
const GENERATION_PREFIX = 'generation/';
const ROWS_PER_CHUNK = 500;
// These bound the work of reading the journal at start-up.
export const MAX_JOURNAL_PAGES = 100;
const MAX_JOURNAL_CHANGES = 5000;
/** A larger checkpoint gets a longer journal, so that the cost of rewriting it per sale is constant. */
const CHUNKS_PER_JOURNAL_LIMIT = 40;

const positionShape = { cursor: z.string(), acknowledgedIds: z.array(z.string()) };
const journalPageSchema = z.object({
  ...positionShape,
  previousCursor: z.string(),
  changes: packedChangesSchema,
});
const manifestSchema = z.object({
  ...positionShape,
  generationId: z.string(),
  chunkCount: z.int().min(0),
  rowKinds: z.array(z.string()),
});
type Manifest = z.output<typeof manifestSchema>;

/** A checkpoint and its journal. */
interface Generation {
  id: string;
  cursor: string;
  chunkCount: number;
  journalPageCount: number;
  journalChangeCount: number;
}

export interface CacheContent extends Page {
  /** True if the app version that wrote it had other row kinds, so that rows may be missing. */
  isOutdated: boolean;
}

function getKeyPrefix(generationId: string, part: 'chunk' | 'journal' | 'secure'): string {
  return `${GENERATION_PREFIX}${generationId}/${part}/`;
}

export class RowCache {
  private generation: Generation | undefined;
  private readonly secureRecipes: SecureRecipes;

  constructor(
    private readonly values: StoredValues,
    private readonly createId: () => string,
    secureStore?: SecretStore
  ) {
    this.secureRecipes = new SecureRecipes(values, createId, secureStore);
  }

  /** Returns the checkpoint and journal as one page, or null if any part is missing or damaged. */
  async loadContent(): Promise<CacheContent | null> {
    const manifest = await this.values.readValue(MANIFEST_KEY, manifestSchema);
    if (!manifest) return null;
    const { generationId: id, chunkCount } = manifest;
    const journalPrefix = getKeyPrefix(id, 'journal');
    const journalPageCount = (await this.values.listKeys(journalPrefix)).length;
    const [chunks, journal] = await Promise.all([
      this.readSequence(getKeyPrefix(id, 'chunk'), chunkCount, packedChangesSchema),
      this.readSequence(journalPrefix, journalPageCount, journalPageSchema),
    ]);
    if (!chunks || !journal) return null;

    let { cursor } = manifest;
    for (const page of journal) {
      if (page.previousCursor !== cursor) return null;
      cursor = page.cursor;
    }
    const journalChanges = journal.flatMap((page) => page.changes);
    const changes = await this.secureRecipes.restoreRecipes([...chunks.flat(), ...journalChanges]);
    if (!changes) return null;
    this.generation = {
      id,
      cursor,
      chunkCount,
      journalPageCount,
      journalChangeCount: journalChanges.length,
    };
    return {
      changes,
      acknowledgedIds: [manifest, ...journal].flatMap((page) => page.acknowledgedIds),
      cursor,
      isOutdated: ROW_KINDS.some((kind) => !manifest.rowKinds.includes(kind)),
    };
  }

  async appendPage(page: Page): Promise<void> {
    const { generation } = this;
    if (!generation) throw new Error('appendPage requires a loaded or written checkpoint');
    const key = getKeyPrefix(generation.id, 'journal') + generation.journalPageCount;
    const indexPrefix = getKeyPrefix(generation.id, 'secure');
    const changes = packChanges(await this.secureRecipes.extractRecipes(page.changes, indexPrefix));
    await this.values.writeValue(key, { ...page, changes, previousCursor: generation.cursor });
    generation.cursor = page.cursor;
    generation.journalPageCount += 1;
    generation.journalChangeCount += page.changes.length;
  }

  isJournalFull(): boolean {
    const { chunkCount = 0, journalPageCount = 0, journalChangeCount = 0 } = this.generation ?? {};
    const scale = Math.max(chunkCount / CHUNKS_PER_JOURNAL_LIMIT, 1);
    return (
      journalPageCount >= MAX_JOURNAL_PAGES * scale ||
      journalChangeCount >= MAX_JOURNAL_CHANGES * scale
    );
  }

  /** Replaces the whole cache. The old generation stays valid until the manifest is written. */
  async writeCheckpoint({ changes, acknowledgedIds, cursor }: Page): Promise<void> {
    const id = this.createId();
    const chunkCount = Math.ceil(changes.length / ROWS_PER_CHUNK);
    try {
      for (let index = 0; index < chunkCount; index += 1) {
        const chunk = changes.slice(index * ROWS_PER_CHUNK, (index + 1) * ROWS_PER_CHUNK);
        const storedChunk = await this.secureRecipes.extractRecipes(
          chunk,
          getKeyPrefix(id, 'secure')
        );
        await this.values.writeValue(getKeyPrefix(id, 'chunk') + index, packChanges(storedChunk));
      }
    } catch (error) {
      // On a full disk, the queue needs the space that the partial checkpoint took.
      await this.removeUnusedGenerations();
      throw error;
    }
    const manifest: Manifest = {
      generationId: id,
      chunkCount,
      rowKinds: ROW_KINDS,
      acknowledgedIds,
      cursor,
    };
    await this.values.writeValue(MANIFEST_KEY, manifest);
    this.generation = { id, cursor, chunkCount, journalPageCount: 0, journalChangeCount: 0 };
  }

  async removeUnusedGenerations(): Promise<void> {
    const keys = await this.values.listKeys(GENERATION_PREFIX);
    await this.removeKeys(keys.filter((key) => key.split('/')[1] !== this.generation?.id));
  }

  async clearContent(): Promise<void> {
    this.generation = undefined;
    // The manifest goes first, so that a crash cannot leave a checkpoint without its journal.
    await this.values.removeValues([MANIFEST_KEY]);
    await this.removeKeys(await this.values.listKeys(''));
  }

  private async removeKeys(keys: readonly string[]): Promise<void> {
    await this.secureRecipes.removeSecrets(keys);
    await this.values.removeValues(keys);
  }

  /** Reads the values at `prefix` + 0 to `count` - 1. Returns null unless all are readable. */
  private async readSequence<Value>(
    prefix: string,
    count: number,
    schema: z.ZodType<Value>
  ): Promise<Value[] | null> {
    const values = await Promise.all(
      Array.from({ length: count }, (_, index) => this.values.readValue(prefix + index, schema))
    );
    return values.includes(undefined) ? null : (values as Value[]);
  }
}
