import { submitRecord } from '@/state/records';

/** A new JPEG in base64, null to remove the photo, or undefined to keep it. */
export type PhotoEdit = string | null | undefined;

/** Queues the edit for a saved item. Returns the message of a failure, or null. */
export async function savePhotoEdit(itemId: string, edit: PhotoEdit): Promise<string | null> {
  if (edit === undefined) return null;
  const result = await submitRecord('item.setPhoto', { itemId, jpegBase64: edit });
  return result.ok ? null : result.message;
}
