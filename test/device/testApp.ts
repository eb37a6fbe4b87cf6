// The app's session on one device, against a real server. The session is global: use one at a time.
import { hashText } from '@loafbook/server/hashText';

import * as session from '@/state/session';
import { sessionStore, type SessionStatus } from '@/state/sessionStore';

import type { TestServer } from '../support/testServer';
import { TestEnvironment } from './testEnvironment';
import { TestNetwork, waitUntil } from './testNetwork';

export const getStatus = () => sessionStore.getState().status;
export const waitForStatus = (status: SessionStatus) => waitUntil(() => getStatus() === status);

export class TestApp {
  readonly environment = new TestEnvironment();
  readonly storage = this.environment.storage;
  readonly network: TestNetwork;
  private setTabActive: ((isActive: boolean) => void) | undefined;

  constructor(private readonly server: TestServer) {
    this.network = new TestNetwork(server.url);
  }

  async launchApp() {
    session.startSession({
      ...this.environment,
      secrets: this.storage.secrets,
      hashText: async (text) => hashText(text),
      createApi: this.network.createApi,
      requestTabLock: (onChange) => {
        this.setTabActive = onChange;
        onChange(true);
        return { takeOver: () => onChange(true) };
      },
    });
    await waitUntil(() => getStatus() !== 'starting');
  }

  /** Losing the tab lock stops all syncing, as closing the app does. */
  async deactivateTab() {
    this.setTabActive?.(false);
    await waitForStatus('otherTabActive');
  }

  async relaunchApp() {
    await this.deactivateTab();
    await this.launchApp();
  }

  async signIn(email: string, expectedStatus: SessionStatus = 'ready') {
    await session.requestSignInCode(email);
    await session.verifySignInCode(email, this.server.mailCatcher.findSignInCode(email)!);
    await waitForStatus(expectedStatus);
  }

  /** Oldest first. */
  listStoredTokens(): string[] {
    return [...this.storage.getNamespace('secrets').values()].map((text) => JSON.parse(text).token);
  }
}
