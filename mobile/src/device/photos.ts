// Takes or picks a photo, and reduces it to a JPEG that fits in one record.
import { LIMITS } from '@loafbook/core/limits';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary, type ErrorCode } from 'react-native-image-picker';

export type PhotoSource = 'camera' | 'library';
export type PhotoFailure = 'denied' | 'noCamera' | 'unreadable';
export type PhotoResult =
  | { status: 'picked'; jpegBase64: string }
  | { status: 'cancelled' }
  | { status: 'failed'; failure: PhotoFailure };

/** The picker's web camera loads icons from a CDN. A phone's browser offers its own camera. */
export const PHOTO_SOURCES: PhotoSource[] =
  Platform.OS === 'web' ? ['library'] : ['camera', 'library'];

const PHOTO_WIDTH = 400;
const MAX_PHOTO_HEIGHT = 320;
const JPEG_QUALITIES = [0.75, 0.5, 0.2];
const PICKER_FAILURES: Record<ErrorCode, PhotoFailure> = {
  permission: 'denied',
  camera_unavailable: 'noCamera',
  others: 'unreadable',
};

/** Measures the rendered image, to which the manipulator has applied the EXIF orientation. */
async function renderThumbnail(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri).resize({ width: PHOTO_WIDTH });
  try {
    const image = await context.renderAsync();
    const { width, height } = image;
    if (height <= MAX_PHOTO_HEIGHT) return image;
    const originY = Math.floor((height - MAX_PHOTO_HEIGHT) / 2);
    return await context
      .crop({ originX: 0, originY, width, height: MAX_PHOTO_HEIGHT })
      .renderAsync();
  } finally {
    context.release();
  }
}

/** The result has none of the original's metadata, such as its location. */
async function encodeJpeg(image: ImageRef): Promise<string> {
  for (const compress of JPEG_QUALITIES) {
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if (base64 && base64.length <= LIMITS.photoLength) return base64;
  }
  throw new Error(`The JPEG exceeds ${LIMITS.photoLength} base64 characters at every quality`);
}

export async function pickPhoto(source: PhotoSource): Promise<PhotoResult> {
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const { errorCode, assets } = await launchPicker({ mediaType: 'photo', selectionLimit: 1 });
  if (errorCode) return { status: 'failed', failure: PICKER_FAILURES[errorCode] };
  const uri = assets?.[0]?.uri;
  if (!uri) return { status: 'cancelled' };
  try {
    return { status: 'picked', jpegBase64: await encodeJpeg(await renderThumbnail(uri)) };
  } catch {
    return { status: 'failed', failure: 'unreadable' };
  }
}
