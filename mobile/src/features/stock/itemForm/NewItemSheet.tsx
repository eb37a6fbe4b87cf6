// The item form for a new item. A caller that needs the item's id passes it as `itemId`.
import { idSchema } from '@loafbook/core/schemas';
import { ITEM_CATEGORIES } from '@loafbook/core/stock/tables';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import { createId } from '@/device/ids';

import { ItemFormSheet } from './ItemFormSheet';

const paramsSchema = z.object({
  itemId: idSchema.catch(() => createId()),
  category: z.enum(ITEM_CATEGORIES).catch('raw'),
  name: z.string().catch(''),
});

export function NewItemSheet(): ReactElement {
  const params = useLocalSearchParams();
  const [{ itemId, ...presetValues }] = useState(() => paramsSchema.parse(params));
  return <ItemFormSheet itemId={itemId} presetValues={presetValues} />;
}
