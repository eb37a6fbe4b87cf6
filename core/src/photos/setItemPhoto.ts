import { z } from 'zod';

import { requireRow } from '../books/books';
import { defineRecord } from '../records/recordDefinition';
import { idSchema } from '../schemas';
import { jpegBase64Schema } from './jpeg';

/** The URL names the record that set the photo, so its content never changes. */
export function buildPhotoUrl(itemId: string, recordId: string): string {
  return `/items/${itemId}/photos/${recordId}`;
}

/** A null `jpegBase64` removes the photo. */
export const setItemPhoto = defineRecord({
  permission: 'manageStock',
  schema: z.object({ itemId: idSchema, jpegBase64: jpegBase64Schema.nullable() }),

  checkAndMove({ books, recordId }, { itemId, jpegBase64 }) {
    const item = requireRow(books, 'item', itemId);
    books.putRow('item', { ...item, photoUrl: jpegBase64 && buildPhotoUrl(itemId, recordId) });
    if (jpegBase64) books.putRow('photo', { id: itemId, jpegBase64 });
    else if (item.photoUrl) books.removeRow('photo', itemId);
  },
});
