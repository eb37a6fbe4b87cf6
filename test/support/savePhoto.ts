import { buildPhotoUrl } from '@loafbook/core/photos/setItemPhoto';

import type { MemberClient } from '../../dev/api/memberClient';
import { JPEG_BASE64 } from './sampleJpeg';

/** Sets the sample JPEG as the item's photo, and returns its URL. */
export async function savePhoto(client: MemberClient, itemId: string) {
  const record = client.createRecord('item.setPhoto', { itemId, jpegBase64: JPEG_BASE64 });
  await client.saveRecords([record]);
  return buildPhotoUrl(itemId, record.id);
}
