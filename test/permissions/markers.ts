import type { Role } from '@loafbook/core/permissions';

import { MARKERS } from './modules';

/** Names the markers in `body`. Word boundaries keep a number from matching part of an id. */
export function findMarkers(body: unknown) {
  const json = JSON.stringify(body) ?? '';
  return Object.entries(MARKERS)
    .filter(([, { value }]) => new RegExp(`\\b${value}\\b`).test(json))
    .map(([name]) => name);
}

export function findLeakedMarkers(role: Role, body: unknown) {
  return findMarkers(body).filter((name) => !MARKERS[name]!.roles.includes(role));
}
