// Who recorded a movement, when, where and why.
import { formatExactQuantity } from '@loafbook/core/stock/entryUnits';
import type { Item, Movement } from '@loafbook/core/stock/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRowName, getUserName } from '@/features/shared/names';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useBooks } from '@/state/books';
import { Card, Column, Row, Text } from '@/ui';

interface MovementFactsProps {
  movement: Movement;
  item: Item;
}

export function MovementFacts({ movement, item }: MovementFactsProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const userName = useBooks(getUserName, movement.userId);
  const outletName = useBooks(getRowName, 'outlet', movement.outletId);
  const facts = [
    { label: t('movements.detail.recordedBy'), text: userName },
    { label: t('movements.detail.time'), text: formatInstant(movement.createdAt) },
    { label: t('forms.outlet'), text: outletName },
    { label: t('stock.fields.supplier'), text: movement.supplier },
    { label: t('movements.detail.takenBy'), text: movement.takenBy },
    { label: t('movements.move.reason'), text: movement.reason },
    {
      label: t('movements.detail.balance'),
      text: formatExactQuantity(movement.balanceAfter, item),
    },
  ].filter(({ text }) => text);
  return (
    <Card gap="sm" shadow="none">
      {facts.map(({ label, text }) => (
        <Row key={label} align="flex-start">
          <Column flex={2}>
            <Text color="secondary">{label}</Text>
          </Column>
          <Column flex={3}>
            <Text variant="bodyBold" align="right">
              {text}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
