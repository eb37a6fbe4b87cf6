import { deriveRowId } from '@loafbook/core/ids';

const SAMPLE_NAMESPACE = '6f1d3c52-8a47-4b0e-9c35-2d7e5b91a0f4';

/** The `deviceId` of every simulated record. It separates them from records made in the app. */
export const SAMPLE_DEVICE_ID = 'sample-bakery';

/** Ids are derived from keys, so a later start finds a row even if it was renamed in the app. */
export function getSampleId(kind: string, key: string): string {
  return deriveRowId(SAMPLE_NAMESPACE, `${kind}:${key}`);
}
