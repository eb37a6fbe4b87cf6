// The member whose books the screens show.
import type { Books } from '@loafbook/core/books/books';
import { createStore } from 'zustand';

import type { Api } from '@/sync/api';
import type { SyncIdentity } from '@/sync/environment';
import type { Revisions } from '@/sync/localBooks';
import type { PhotoCache } from '@/sync/photoCache';
import type { SyncEngine } from '@/sync/syncEngine';

import type { PersistedValues } from './persistedValues';

export interface Workspace {
  identity: SyncIdentity;
  engine: SyncEngine<Api>;
  memberValues: PersistedValues;
  photoCache: PhotoCache;
  books: Books;
  revisions: Revisions;
}

/** Sign-out leaves the workspace in place, because screens still render while they unmount. */
export const workspaceStore = createStore<Workspace | null>(() => null);

export function getWorkspace(): Workspace {
  const workspace = workspaceStore.getState();
  if (!workspace) throw new Error('The books cannot be read before the session status is "ready"');
  return workspace;
}
