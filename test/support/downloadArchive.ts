// Downloads a bakery's data and reads the zip.
import type { ExportLink } from '@loafbook/core/exports/protocol';
import { unzipSync } from 'fflate';

import type { MemberClient } from '../../dev/api/memberClient';

export async function requestArchiveUrl(client: MemberClient) {
  return new URL((await client.post<ExportLink>('/exports')).url, client.baseUrl);
}

/** Maps each path to its text, or to base64 for a photo. */
export function readArchive(bytes: Uint8Array): Record<string, string> {
  const entries = Object.entries(unzipSync(bytes)).map(([path, content]) => [
    path,
    Buffer.from(content).toString(path.endsWith('.jpg') ? 'base64' : 'utf8'),
  ]);
  return Object.fromEntries(entries);
}

export async function downloadArchive(client: MemberClient) {
  const response = await fetch(await requestArchiveUrl(client));
  return readArchive(new Uint8Array(await response.arrayBuffer()));
}
