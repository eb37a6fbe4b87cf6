// Locates the developer's PostgreSQL server. Development and tests create their databases on it.
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { createConnectionConfig } from '@loafbook/server/postgres/database';
import { ENV_FILE } from '@loafbook/server/settings';
import { Client, type QueryResultRow } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost/loafbook_dev';

/** Reads DATABASE_URL from the environment, then from .env. Its database may not exist yet. */
export function readDatabaseUrl(): string {
  const envFileText = existsSync(ENV_FILE) ? readFileSync(ENV_FILE, 'utf8') : '';
  const fileSettings: { DATABASE_URL?: string } = parseEnv(envFileText);
  return process.env.DATABASE_URL || fileSettings.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on a connection of its own. */
export async function runQuery<Row extends QueryResultRow>(
  databaseUrl: string,
  text: string,
  values?: unknown[]
): Promise<Row[]> {
  const client = new Client(createConnectionConfig(databaseUrl));
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Runs a statement such as CREATE DATABASE in the server's maintenance database. */
export function runMaintenanceQuery<Row extends QueryResultRow>(
  text: string,
  values?: unknown[]
): Promise<Row[]> {
  return runQuery(replaceDatabaseName(readDatabaseUrl(), 'postgres'), text, values);
}
