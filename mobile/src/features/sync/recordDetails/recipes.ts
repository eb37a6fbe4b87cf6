import { i18next } from '@/i18n';

import { formatItemQuantity, getRowName, joinDetails } from '../../shared/names';
import { describeUnits } from './lines';
import type { DetailBuilders } from './types';

export const recipeDetails = {
  'recipe.save': ({ name, lines, outputs }, books) => {
    const products = outputs.map(({ itemId, expectedUnits }) => ({ itemId, units: expectedUnits }));
    return {
      subtitle: name,
      lines: [
        ...lines.map(({ itemId, qty }) => ({
          label: getRowName(books, 'item', itemId),
          detail: formatItemQuantity(books, itemId, qty),
        })),
        { label: i18next.t('sync.fields.outputs'), detail: describeUnits(books, products) },
      ],
    };
  },
  'recipe.setActive': ({ recipeId, active }, books) => ({
    subtitle: joinDetails(
      getRowName(books, 'recipe', recipeId),
      i18next.t(active ? 'sync.fields.reactivation' : 'sync.fields.deactivation')
    ),
  }),
} satisfies Partial<DetailBuilders>;
