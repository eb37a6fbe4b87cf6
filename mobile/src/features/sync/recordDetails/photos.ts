import { i18next } from '@/i18n';

import { getRowName } from '../../shared/names';
import type { DetailBuilders } from './types';

const { t } = i18next;

export const photoDetails = {
  'item.setPhoto': ({ itemId, jpegBase64 }, books) => {
    const name = getRowName(books, 'item', itemId);
    const detail = t(jpegBase64 ? 'photos.added' : 'photos.removed');
    return { subtitle: name, lines: [{ label: name, detail }] };
  },
} satisfies Partial<DetailBuilders>;
