// Keeps the photo of every item in the member's books in storage, and no other photo.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { buildPhotoUrl, setItemPhoto } from '@loafbook/core/photos/setItemPhoto';
import type { RecordEnvelope } from '@loafbook/core/records/envelope';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { ApiError, type Api } from './api';
import type { SyncEnvironment } from './environment';
import { RetryLoop } from './retryLoop';
import type { StoredValues } from './storedValues';
import type { SyncEngine } from './syncEngine';

type Engine = Pick<SyncEngine<Pick<Api, 'getPhoto'>>, 'getState' | 'subscribe' | 'transport'>;

function listPhotoUrls(books: Books): Set<string> {
  return new Set(books.listRows('item').flatMap((item) => item.photoUrl ?? []));
}

function indexQueuedPhotos(records: readonly RecordEnvelope[]): Map<string, string | null> {
  const photoRecords = records.filter((record) => record.type === 'item.setPhoto');
  return new Map(
    photoRecords.map(({ id, data }) => {
      const { itemId, jpegBase64 } = setItemPhoto.schema.parse(data);
      return [buildPhotoUrl(itemId, id), jpegBase64];
    })
  );
}

export class PhotoCache {
  /** The URLs that `readPhoto` can return. */
  readonly storedUrls = createStore<ReadonlySet<string>>(() => new Set());
  private requiredUrls: Set<string> | undefined;
  private readonly storageMutex = new Mutex();
  private readonly loop: RetryLoop;
  private readonly unsubscribe: () => void;

  constructor(
    environment: SyncEnvironment,
    private readonly values: StoredValues,
    private readonly engine: Engine
  ) {
    const task = {
      runAttempt: (signal: AbortSignal) => this.updateStorage(signal).then(() => false),
    };
    this.loop = new RetryLoop(environment, task, (error) => {
      if (!(error instanceof ApiError)) environment.reportError(error);
    });
    this.unsubscribe = engine.subscribe(({ view, isOnline }, previous) => {
      if (view?.revisions.item !== previous.view?.revisions.item) this.updateRequiredUrls();
      if (view && isOnline && !previous.isOnline) this.loop.restartTask();
    });
    this.updateRequiredUrls();
  }

  /** Returns the JPEG in base64, or null if the stored value is damaged. It then downloads again. */
  readPhoto(url: string): Promise<string | null> {
    return this.storageMutex.runExclusive(async () => {
      const jpegBase64 = await this.values.readValue(url, z.string());
      if (!jpegBase64) this.loop.requestRun();
      return jpegBase64 ?? null;
    });
  }

  /** Resolves once the cache can no longer write to storage. */
  stop(): Promise<void> {
    this.unsubscribe();
    this.loop.stop();
    return this.storageMutex.waitForUnlock();
  }

  private updateRequiredUrls(): void {
    const { view } = this.engine.getState();
    const urls = view && listPhotoUrls(view.books);
    if (!urls || shallow(urls, this.requiredUrls)) return;
    this.requiredUrls = urls;
    this.loop.restartTask();
  }

  private async updateStorage(signal: AbortSignal): Promise<void> {
    const { requiredUrls = new Set<string>() } = this;
    const queuedPhotos = indexQueuedPhotos(this.engine.getState().pendingRecords);
    const keys = await this.values.listKeys('');
    const storedUrls = new Set(keys.filter((key) => requiredUrls.has(key)));
    this.storedUrls.setState(storedUrls, true);
    const unusedKeys = keys.filter((key) => !requiredUrls.has(key));
    await this.runWrite(signal, () => this.values.removeValues(unusedKeys));

    // Queued photos go first, because they need no network.
    const missingUrls = [...requiredUrls].filter((url) => !storedUrls.has(url));
    for (const url of sortBy(missingUrls, (missingUrl) => Number(!queuedPhotos.has(missingUrl)))) {
      if (signal.aborted) return;
      const jpegBase64 = queuedPhotos.get(url) ?? (await this.downloadPhoto(url, signal));
      await this.runWrite(signal, async () => {
        await this.values.writeValue(url, jpegBase64);
        this.storedUrls.setState((urls) => new Set(urls).add(url), true);
      });
    }
  }

  private async downloadPhoto(url: string, signal: AbortSignal): Promise<string> {
    return (await this.engine.transport.getPhoto(url, signal)).jpegBase64;
  }

  private runWrite(signal: AbortSignal, write: () => Promise<void>): Promise<void> {
    return this.storageMutex.runExclusive(async () => {
      if (!signal.aborted) await write();
    });
  }
}
