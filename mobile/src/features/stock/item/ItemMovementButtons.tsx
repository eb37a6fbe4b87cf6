// Opens the movement form for one item.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/ui';

import { MOVEMENT_ACTIONS } from '../movementActions';

export function ItemMovementButtons({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      {MOVEMENT_ACTIONS.map(({ type }) => (
        <Button
          key={type}
          variant="secondary"
          size="small"
          flex={1}
          label={t(`stock.item.actions.${type}`)}
          onPress={() => router.push({ pathname: '/stock/move', params: { itemId, type } })}
        />
      ))}
    </Row>
  );
}
