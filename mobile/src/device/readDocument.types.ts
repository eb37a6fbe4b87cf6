import type { DocumentPickerAsset } from 'expo-document-picker';

export type ReadDocument = (asset: DocumentPickerAsset) => Promise<Uint8Array>;
