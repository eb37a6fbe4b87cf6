import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Returns the view as a PNG. On Android the view needs `collapsable={false}`. */
export async function captureView(
  viewRef: RefObject<View | null>
): Promise<Uint8Array<ArrayBuffer>> {
  const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}
