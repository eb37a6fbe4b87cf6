// A loopback TCP proxy to PostgreSQL. To its clients, stopping it is a crash of the database.
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { createConnectionConfig } from '@loafbook/server/postgres/database';
import { Client } from 'pg';

const LOOPBACK_ADDRESS = '127.0.0.1';

export type DatabaseProxy = Awaited<ReturnType<typeof startDatabaseProxy>>;

function connectToDatabase(databaseUrl: string) {
  const { host, port } = new Client(createConnectionConfig(databaseUrl));
  const isSocketDirectory = host.startsWith('/');
  return isSocketDirectory ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
}

export async function startDatabaseProxy(databaseUrl: string) {
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    const upstream = connectToDatabase(databaseUrl).setNoDelay();
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  const { port } = server.address() as AddressInfo;
  const url = new URL(databaseUrl);
  url.searchParams.set('host', LOOPBACK_ADDRESS);
  url.searchParams.set('port', String(port));

  return {
    url: url.href,
    /** Resets every open connection and refuses new ones. */
    stop() {
      server.close();
      for (const socket of sockets) socket.resetAndDestroy();
    },
    restart: () => once(server.listen(port, LOOPBACK_ADDRESS), 'listening'),
  };
}
