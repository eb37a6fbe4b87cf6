import type { TableDefinition } from '../books/tableDefinition';

/** An item's current photo. Its `id` is the item's, so a new photo replaces the old one. */
export interface Photo {
  id: string;
  jpegBase64: string;
}

export type PhotoResponse = Pick<Photo, 'jpegBase64'>;

/** Sync carries only the item's `photoUrl`, from which each device downloads the photo once. */
const photo: TableDefinition<Photo> = {
  isAppendOnly: false,
  retention: { type: 'none' },
  isVisible: () => false,
  isRemovalVisible: () => false,
};

export const photoTables = { photo };
