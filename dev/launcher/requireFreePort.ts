import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST } from './settings';

export async function requireFreePort(settingName: string, port: number): Promise<void> {
  const listener = createServer().listen(port, LOOPBACK_HOST);
  await once(listener, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    const problem = code === 'EADDRINUSE' ? 'is already in use' : `cannot be opened (${code})`;
    throw new Error(
      `Port ${port} ${problem}. Set ${settingName} to a free port, in the environment or .env.`
    );
  });
  await once(listener.close(), 'close');
}
