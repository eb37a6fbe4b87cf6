// An item's photo, or its drawing while the device holds none.
import type { Item } from '@loafbook/core/stock/tables';
import type { ReactElement } from 'react';

import { usePhoto } from '@/state/photos';
import { borderWidths } from '@/theme';
import { createThemedStyles, Drawing } from '@/ui';

import { selectItemDrawing } from './itemDrawing';
import { PhotoImage } from './PhotoImage';

/** That of the drawings, so that rows with and without a photo line up. */
const ASPECT_RATIO = 5 / 4;
const RADIUS_PER_WIDTH = 0.18;

export interface ItemPictureProps {
  item: Pick<Item, 'name' | 'category' | 'recipeUnit'> & Partial<Pick<Item, 'photoUrl'>>;
  /** The width. */
  size: number;
  /** An unsaved JPEG in base64 to show instead of the item's photo, or null for the drawing. */
  preview?: string | null;
}

export function ItemPicture({ item, size, preview }: ItemPictureProps): ReactElement {
  const styles = useStyles();
  const savedPhoto = usePhoto(item.photoUrl ?? null);
  const photo = preview === undefined ? savedPhoto : preview;
  if (!photo) return <Drawing name={selectItemDrawing(item)} size={size} />;

  const frame = { width: size, height: size / ASPECT_RATIO, borderRadius: size * RADIUS_PER_WIDTH };
  return <PhotoImage jpegBase64={photo} style={[styles.photo, frame]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  photo: { borderWidth: borderWidths.thin, borderColor: colors.outline },
}));
