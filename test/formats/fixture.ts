// What one released version stored: a database and a device, with the figures that they held.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import type { RowChange } from '@loafbook/core/books/tables';
import type { ProfitReport } from '@loafbook/core/finance/profitReport';
import type { RecordEnvelope } from '@loafbook/core/records/envelope';

import type { MemberIdentity } from '../../dev/api/memberClient';

const EXTENSION = '.json.gz';

export interface Fixture {
  /** The output of pg_dump. */
  databaseDump: string;
  /** Values by key, by namespace. */
  deviceStore: Record<string, Record<string, string>>;
  owner: MemberIdentity;
  /** The Owner's snapshot. */
  rows: RowChange[];
  profit: ProfitReport;
  unsentRecords: readonly RecordEnvelope[];
}

export function listFixtureVersions() {
  const fileNames = readdirSync(__dirname).filter((name) => name.endsWith(EXTENSION));
  return fileNames.map((name) => path.basename(name, EXTENSION));
}

export function readFixture(version: string): Fixture {
  return JSON.parse(gunzipSync(readFileSync(path.join(__dirname, version + EXTENSION))).toString());
}

/** Throws if the version already has one. */
export function writeFixture(version: string, fixture: Fixture) {
  const content = gzipSync(JSON.stringify(fixture));
  writeFileSync(path.join(__dirname, version + EXTENSION), content, { flag: 'wx' });
}
