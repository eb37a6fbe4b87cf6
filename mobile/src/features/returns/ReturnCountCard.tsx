// How many of one product come back good, and how many stale.
import { LIMITS } from '@loafbook/core/limits';
import { sumReturnCount, type ReturnCount } from '@loafbook/core/sales/returnDraft';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getRowName } from '@/features/shared/names';
import { useBooks } from '@/state/books';
import { Card, Column, Row, Stepper, Text } from '@/ui';

const CONDITIONS = ['good', 'stale'] as const;

interface ReturnCountCardProps {
  itemId: string;
  count: ReturnCount;
  maxUnits?: number;
  onChange: (count: ReturnCount) => void;
  children: ReactNode;
}

export function ReturnCountCard({
  itemId,
  count,
  maxUnits = LIMITS.units,
  onChange,
  children,
}: ReturnCountCardProps): ReactElement {
  const { t } = useTranslation();
  const name = useBooks(getRowName, 'item', itemId);
  const spareUnits = Math.max(0, maxUnits - sumReturnCount(count));
  return (
    <Card groupLabel={name} gap="xs">
      <Text variant="cardTitle">{name}</Text>
      {children}
      {CONDITIONS.map((condition) => (
        <Row key={condition}>
          <Column flex={1} gap="none">
            <Text variant="bodyBold">{t(`returns.${condition}.label`)}</Text>
            <Text variant="caption" color="secondary">
              {t(`returns.${condition}.hint`)}
            </Text>
          </Column>
          <Stepper
            label={t(`returns.${condition}.stepper`, { name })}
            value={count[condition]}
            max={count[condition] + spareUnits}
            onChange={(units) => onChange({ ...count, [condition]: units })}
          />
        </Row>
      ))}
    </Card>
  );
}
