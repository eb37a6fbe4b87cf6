// Lets the user choose a file from the device.
import type { ImportFile } from '@loafbook/core/imports/readFile';
import { getDocumentAsync } from 'expo-document-picker';

import { readDocument } from './readDocument';

export interface PickedFile extends ImportFile {
  name: string;
}

/** Returns null if the user cancels. Any type is offered, because phones label CSV inconsistently. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  return { name: asset.name, size: asset.size ?? 0, readBytes: () => readDocument(asset) };
}
