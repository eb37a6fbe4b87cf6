import { deriveRowId } from '../ids';
import type { RuleContext } from '../records/recordDefinition';
import type { AlertContent } from './tables';

export function raiseAlert({ books, recordId, at }: RuleContext, content: AlertContent): void {
  const id = deriveRowId(recordId, `alert:${content.kind}:${content.itemId}`);
  books.putRow('alert', { id, ...content, readBy: [], createdAt: at });
}
