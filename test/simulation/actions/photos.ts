import { JPEG_BASE64 } from '../../support/sampleJpeg';
import type { Actions } from './action';

export const photoActions = {
  'item.setPhoto': {
    weight: 1,
    buildData({ runtime: { random }, books }) {
      const items = books.listRows('item');
      if (items.length === 0) return undefined;
      return { itemId: random.pickone(items).id, jpegBase64: random.pickone([JPEG_BASE64, null]) };
    },
  },
} satisfies Partial<Actions>;
