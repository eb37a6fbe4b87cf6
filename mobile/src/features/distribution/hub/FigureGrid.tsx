// An outlet's stock and units sold, above its cash and credit.
import type { OutletFigures } from '@loafbook/core/distribution/overview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney } from '@/state/books';
import { Column, Figure, Row, Text } from '@/ui';

interface FigureGridProps {
  kind: 'van' | 'shop';
  figures: OutletFigures;
}

function renderCell(label: string, value: string | number): ReactElement {
  return (
    <Column flex={1} gap="none">
      <Text variant="captionBold">{label}</Text>
      <Figure size="small">{value}</Figure>
    </Column>
  );
}

export function FigureGrid({ kind, figures }: FigureGridProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  return (
    <>
      <Row>
        {renderCell(t(`vans.figures.${kind}.stock`), figures.unitsInStock)}
        {renderCell(t(`vans.figures.${kind}.sold`), figures.unitsSold)}
      </Row>
      <Row>
        {renderCell(t('vans.figures.cash'), formatMoney(figures.cash))}
        {renderCell(t('vans.figures.credit'), formatMoney(figures.credit))}
      </Row>
    </>
  );
}
