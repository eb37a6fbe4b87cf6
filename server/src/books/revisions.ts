import type { RowKind } from '@loafbook/core/books/tables';

import type { Revision } from '../store/changeLog';

export interface RevisionSource {
  getRevision(kind: RowKind, id: string): Revision | undefined;
}

export function getRowKey(kind: RowKind, id: string): string {
  return `${kind}:${id}`;
}

/** Returns the sequence of the row's last change by anyone but `deviceId`, or 0. */
export function getOtherDeviceSequence(
  revision: Revision | undefined,
  deviceId: string | null
): number {
  if (!revision) return 0;
  return revision.deviceId === deviceId ? revision.otherDeviceSequence : revision.sequence;
}
