// Keeps the recipe rows of cached values in the secure store, leaving a reference in their place.
import type { RowChange } from '@loafbook/core/books/tables';
import { recipeTables } from '@loafbook/core/recipes/tables';

import type { SecretStore } from '../device/secrets.types';
import type { StoredValues } from './storedValues';

const REFERENCE_KIND = 'secureRows';
const CHUNK_BYTE_COUNT = 2000;
/** The secure store cannot list its names, so an index key holds each group's id and chunk count. */
const INDEX_KEY_PATTERN = /\/secure\/([^/]+)\/(\d+)$/;

/** A reference's `id` is its index key. */
export type StoredChange = RowChange | { kind: typeof REFERENCE_KIND; id: string; row: null };

function listSecretNames(key: string): string[] {
  const [, groupId, chunkCount = 0] = INDEX_KEY_PATTERN.exec(key) ?? [];
  return Array.from({ length: Number(chunkCount) }, (_, index) => `recipes-${groupId}-${index}`);
}

/** Escapes non-ASCII characters, so that each character is one byte and any split is valid text. */
function stringifyAsAscii(changes: readonly RowChange[]): string {
  return JSON.stringify(changes).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
  );
}

export class SecureRecipes {
  /** Without `secrets`, as in browsers, recipe rows stay with the other rows. */
  constructor(
    private readonly values: StoredValues,
    private readonly createId: () => string,
    private readonly secrets: SecretStore | undefined
  ) {}

  /** Stores the recipe rows under new names. Returns the other changes and a reference to them. */
  async extractRecipes(
    changes: readonly RowChange[],
    indexPrefix: string
  ): Promise<readonly StoredChange[]> {
    const recipeChanges = changes.filter(({ kind }) => kind in recipeTables);
    if (!this.secrets || recipeChanges.length === 0) return changes;

    const text = stringifyAsAscii(recipeChanges);
    const key = `${indexPrefix}${this.createId()}/${Math.ceil(text.length / CHUNK_BYTE_COUNT)}`;
    // The index key goes first, so that a crash cannot leave a secret that nothing names.
    await this.values.writeValue(key, null);
    for (const [index, name] of listSecretNames(key).entries()) {
      const start = index * CHUNK_BYTE_COUNT;
      await this.secrets.setSecret(name, text.slice(start, start + CHUNK_BYTE_COUNT));
    }
    const otherChanges = changes.filter(({ kind }) => !(kind in recipeTables));
    return [...otherChanges, { kind: REFERENCE_KIND, id: key, row: null }];
  }

  /** Replaces each reference with its rows. Returns null if any secret is missing or unreadable. */
  async restoreRecipes(storedChanges: readonly StoredChange[]): Promise<RowChange[] | null> {
    const changes: RowChange[] = [];
    for (const change of storedChanges) {
      const group = change.kind === REFERENCE_KIND ? await this.readGroup(change.id) : [change];
      if (!group) return null;
      changes.push(...group);
    }
    return changes;
  }

  /** Removes the secrets that the index keys among `keys` name. Call it before removing `keys`. */
  async removeSecrets(keys: readonly string[]): Promise<void> {
    for (const name of keys.flatMap(listSecretNames)) await this.secrets?.removeSecret(name);
  }

  private async readGroup(key: string): Promise<RowChange[] | null> {
    try {
      const names = listSecretNames(key);
      const chunks = await Promise.all(names.map(async (name) => this.secrets?.getSecret(name)));
      return chunks.includes(undefined) ? null : (JSON.parse(chunks.join('')) as RowChange[]);
    } catch {
      // The keystore rejects a value that it cannot decrypt. The server has the same rows.
      return null;
    }
  }
}
