// Runs the bundle that `npm start` runs, as a separate process.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { MailCatcher } from '../../dev/mailCatcher';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

export function createSpawnOptions(databaseUrl: string, mailCatcher: MailCatcher, overrides = {}) {
  const settings = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailCatcher.smtpUrl,
    MAIL_FROM: 'no-reply@example.com',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
  };
  return { cwd: SERVER_DIRECTORY, env: { ...process.env, ...settings, ...overrides } };
}

/** The default `nodeArguments` require `npm run build -w server`. */
export async function startServerProcess(
  databaseUrl: string,
  mailCatcher: MailCatcher,
  overrides = {},
  nodeArguments = ['dist/main.js']
) {
  const options = createSpawnOptions(databaseUrl, mailCatcher, overrides);
  const child = spawn(process.execPath, nodeArguments, options);
  const exit = once(child, 'exit');
  const logLines: string[] = [];
  const log = createInterface(child.stdout).on('line', (line) => logLines.push(line));
  const waitForLog = (pattern: RegExp) =>
    new Promise<string>((resolve, reject) => {
      log.on('line', (line) => {
        const match = line.match(pattern);
        if (match) resolve(match[0]);
      });
      log.on('close', () => reject(new Error(`The server exited before it logged ${pattern}`)));
    });
  return {
    url: await waitForLog(/http:\/\/127\.0\.0\.1:\d+/),
    mailCatcher,
    clock: Date,
    child,
    logLines,
    waitForLog,
    async close() {
      child.kill('SIGTERM');
      await exit;
    },
  };
}
