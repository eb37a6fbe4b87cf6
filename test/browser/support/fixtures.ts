// The fixtures of every browser test: the web build on the real server, PostgreSQL and SMTP.
import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Role } from '@loafbook/core/permissions';
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { createBakery, inviteMember } from '../../../dev/api/accounts';
import type { MemberClient } from '../../../dev/api/memberClient';
import { startTestServer, type PostgresTestServer } from '../../support/testServer';
import { installTestTime } from './clock';
import { collectErrors } from './pageErrors';
import { signInOnPage } from './signIn';

export const WEB_DIRECTORY = path.resolve(__dirname, '../../../mobile/dist');

type DeviceOptions = BrowserContextOptions & { path?: string };

interface TestFixtures {
  /** A new, empty bakery. `bakery.owner` is an API client for setting up data. */
  bakery: Awaited<ReturnType<typeof createBakery>>;
  /** Opens the app, signed out, on a new device. A console or page error fails the test. */
  openDevice(options?: DeviceOptions): Promise<Page>;
  /** Signs `member` in on a new device. Call it twice for two devices. */
  openAsMember(member: MemberClient, options?: DeviceOptions): Promise<Page>;
  /** Signs in on a new device as the owner of `bakery`, or as a newly invited member of it. */
  openAsRole(role: Role, options?: DeviceOptions): Promise<Page>;
}

export const test = baseTest.extend<TestFixtures, { server: PostgresTestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provideFixture) => {
      if (!existsSync(path.join(WEB_DIRECTORY, 'index.html'))) {
        throw new Error(`${WEB_DIRECTORY} has no web build. Run "npm run build -w mobile".`);
      }
      const server = await startTestServer({ webDirectory: WEB_DIRECTORY });
      await provideFixture(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  async bakery({ server }, provideFixture) {
    await provideFixture(await createBakery(server, { memberName: 'Ada' }));
  },

  async openDevice({ browser, server }, provideFixture) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await provideFixture(async ({ path: initialPath = '/', ...contextOptions } = {}) => {
      const context = await browser.newContext({ baseURL: server.url, ...contextOptions });
      contexts.push(context);
      collectErrors(context, errors);
      await installTestTime(context);
      const page = await context.newPage();
      await page.goto(initialPath);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'console errors and uncaught exceptions').toEqual([]);
  },

  async openAsMember({ openDevice, server }, provideFixture) {
    await provideFixture(async (member, options) => {
      const page = await openDevice(options);
      await signInOnPage(page, server, member.identity.email);
      await page.getByRole('tablist', { includeHidden: true }).waitFor({ state: 'attached' });
      return page;
    });
  },

  async openAsRole({ bakery: { owner }, openAsMember, server }, provideFixture) {
    await provideFixture(async (role, options) => {
      const member =
        role === 'owner' ? owner : await inviteMember(server, owner, role, { memberName: 'Tunde' });
      return openAsMember(member, options);
    });
  },
});
