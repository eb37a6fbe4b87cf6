import { escapeIdentifier } from 'pg';

import { replaceDatabaseName, runQuery } from '../database';

const UNDEFINED_DATABASE_SQLSTATE = '3D000';

function redactPassword(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (url.password) url.password = '***';
  url.searchParams.delete('password');
  return url.href;
}

async function connectOrCreate(databaseUrl: string): Promise<void> {
  try {
    await runQuery(databaseUrl, 'SELECT 1');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== UNDEFINED_DATABASE_SQLSTATE) throw error;
    const databaseName = decodeURI(new URL(databaseUrl).pathname.slice(1));
    const statement = `CREATE DATABASE ${escapeIdentifier(databaseName)}`;
    await runQuery(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  }
}

/** Creates the database if it is missing. A failure says what was tried and what to set. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const advice =
    'Set DATABASE_URL, in the environment or .env, to a running server and a role with CREATEDB: postgres://USER:PASSWORD@localhost:5432/loafbook_dev';
  if (!URL.canParse(databaseUrl)) throw new Error(`DATABASE_URL is not a valid URL.\n${advice}`);
  await connectOrCreate(databaseUrl).catch(({ message, code }: NodeJS.ErrnoException) => {
    const attempt = `Could not use PostgreSQL at ${redactPassword(databaseUrl)}`;
    throw new Error(`${attempt}: ${message || code}\n${advice}`);
  });
}
