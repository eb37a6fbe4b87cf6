// The photo cache against the real server and PostgreSQL.
import { signOut } from '@/state/session';
import { getWorkspace } from '@/state/workspace';

import { JPEG_BASE64 } from '../support/sampleJpeg';
import { savePhoto } from '../support/savePhoto';
import { startTestServer, type TestServer } from '../support/testServer';
import { createServerBakery, type ServerBakery } from './serverBakery';
import { TestApp } from './testApp';
import { waitUntil } from './testNetwork';

let server: TestServer;
let bakery: ServerBakery;
let app: TestApp;
let photoUrl: string;

const getStoredPhotos = () => app.storage.getNamespace(`photos-${bakery.owner.identity.memberId}`);

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  bakery = await createServerBakery(server);
  photoUrl = await savePhoto(bakery.owner, bakery.flourId);
  app = new TestApp(server);
  await app.launchApp();
  await app.signIn(bakery.owner.identity.email);
  await waitUntil(() => getStoredPhotos().has(photoUrl));
});
afterEach(() => app.deactivateTab());

test('a photo is downloaded before any screen requests it', async () => {
  expect(await getWorkspace().photoCache.readPhoto(photoUrl)).toBe(JPEG_BASE64);
});

test('a replaced photo is removed from storage', async () => {
  const newUrl = await savePhoto(bakery.owner, bakery.flourId);
  await waitUntil(() => getStoredPhotos().has(newUrl));
  expect([...getStoredPhotos().keys()]).toEqual([newUrl]);
});

test('a damaged photo is downloaded again', async () => {
  const { photoCache } = getWorkspace();
  getStoredPhotos().set(photoUrl, '{');
  expect(await photoCache.readPhoto(photoUrl)).toBeNull();
  await waitUntil(() => getStoredPhotos().has(photoUrl));
  expect(await photoCache.readPhoto(photoUrl)).toBe(JPEG_BASE64);
});

test('signing out removes every photo', async () => {
  await signOut();
  expect(getStoredPhotos().size).toBe(0);
});
