import { once } from 'node:events';
import { createServer } from 'node:net';

export async function requireFreePort(
  settingName: string,
  port: number,
  host: string
): Promise<void> {
  const listener = createServer().listen(port, host);
  await once(listener, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    const problem = code === 'EADDRINUSE' ? 'is already in use' : `cannot be opened (${code})`;
    throw new Error(
      `Port ${port} ${problem}. Set ${settingName} to a free port, in the environment or .env.`
    );
  });
  await once(listener.close(), 'close');
}
