// The empty state of a category, which leads to its item form.
import type { ItemCategory } from '@loafbook/core/stock/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState } from '@/ui';

import { ImportButton } from '../imports/ImportButton';

const DRAWINGS = { raw: 'sack', packaging: 'box', finished: 'loaf' } as const;

export function EmptyCategory({ category }: { category: ItemCategory }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <EmptyState
        drawing={DRAWINGS[category]}
        title={t(`stock.list.empty.${category}.title`)}
        message={t(`stock.list.empty.${category}.message`)}
        action={{
          label: t(`stock.list.empty.${category}.action`),
          onPress: () => router.push({ pathname: '/stock/item/new', params: { category } }),
        }}
      />
      <ImportButton kind="items" />
    </Column>
  );
}
