import { z } from 'zod';

import { LIMITS } from '../limits';

const START_OF_IMAGE = 0xffd8;
const END_OF_IMAGE = 0xffd9;
/** Baseline, extended and progressive. */
const START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const MARKER_LENGTH = 2;
const FRAME_HEADER = { heightOffset: 5, widthOffset: 7, length: 9 };

/** Returns the longer side in pixels, or null unless `bytes` has the markers of a whole JPEG. */
function readLongerSide(bytes: Uint8Array): number | null {
  const view = new DataView(bytes.buffer);
  if (bytes.length < FRAME_HEADER.length || view.getUint16(0) !== START_OF_IMAGE) return null;
  if (view.getUint16(bytes.length - MARKER_LENGTH) !== END_OF_IMAGE) return null;

  let offset = MARKER_LENGTH;
  while (offset + FRAME_HEADER.length <= bytes.length) {
    if (START_OF_FRAME_MARKERS.includes(view.getUint16(offset))) {
      const height = view.getUint16(offset + FRAME_HEADER.heightOffset);
      return Math.max(height, view.getUint16(offset + FRAME_HEADER.widthOffset));
    }
    offset += MARKER_LENGTH + view.getUint16(offset + MARKER_LENGTH);
  }
  return null;
}

/** Dimensions are limited too, because a small file can decode to gigabytes. */
export const jpegBase64Schema = z
  .base64({ abort: true })
  .max(LIMITS.photoLength, { abort: true })
  .refine((text) => {
    const longerSide = readLongerSide(z.util.base64ToUint8Array(text));
    return longerSide !== null && longerSide <= LIMITS.photoSide;
  }, `Expected a JPEG of at most ${LIMITS.photoSide} pixels per side`);
