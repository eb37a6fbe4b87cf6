// Runs the Expo dev server on the Expo root in dev/.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { LOOPBACK_HOST } from './settings';

const EXPO_ROOT = path.resolve(__dirname, '..');
const POLL_INTERVAL_MS = 250;

/** Without these, Expo calls its own servers and downloads a debugger. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export interface ExpoProcess {
  /** Rejects when the process ends, for any reason. */
  failure: Promise<never>;
  waitUntilReady(): Promise<void>;
  stop(): Promise<void>;
}

function isResponding(port: number): Promise<boolean> {
  return fetch(`http://${LOOPBACK_HOST}:${port}/status`).then(
    (response) => response.ok,
    () => false
  );
}

/** Unless `host` is loopback, Expo listens on every interface and advertises `host`. */
export function startExpo(host: string, port: number, serverUrl: string): ExpoProcess {
  const child = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      host === LOOPBACK_HOST ? '--localhost' : '--lan',
      '--dev-client',
      '--port',
      String(port),
    ],
    {
      cwd: EXPO_ROOT,
      env: {
        ...process.env,
        ...OFFLINE_ENVIRONMENT,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
      },
      // Expo takes over a terminal that it inherits: it clears the screen and captures Ctrl-C.
      stdio: ['ignore', 'pipe', 'inherit'],
    }
  );
  child.stdout.pipe(process.stdout);
  process.on('exit', () => child.kill());
  const exit = once(child, 'exit');

  return {
    failure: exit.then(([exitCode, signal]) => {
      throw new Error(`The Expo dev server exited with ${signal ?? `status ${exitCode}`}`);
    }),
    async waitUntilReady() {
      while (!(await isResponding(port))) await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
    },
    async stop() {
      child.kill();
      await exit;
    },
  };
}
