// A product's margin at each selling price that it has.
import { formatDecimal } from '@loafbook/core/decimal';
import { calculateMargin, type MarginStatus } from '@loafbook/core/recipes/margins';
import { type Item, PRICE_FIELDS } from '@loafbook/core/stock/tables';
import type { UnitCost } from '@loafbook/core/unitCost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBakery } from '@/state/books';
import { Row, type Status, StatusBadge } from '@/ui';

const BADGE_STATUSES: Record<MarginStatus, Status> = {
  healthy: 'success',
  low: 'warning',
  negative: 'error',
};

interface MarginBadgesProps {
  product: Item;
  unitCost: UnitCost;
  /** Replaces the bakery's minimum margin. */
  targetPercent?: number;
}

export function MarginBadges({
  product,
  unitCost,
  targetPercent,
}: MarginBadgesProps): ReactElement {
  const { t } = useTranslation();
  const bakery = useBakery();
  const minMarginPercent = targetPercent ?? bakery.minMarginPercent;
  return (
    <Row gap="xxs" wrap>
      {!product.retailPrice && (
        <StatusBadge status="neutral" icon="tag" label={t('recipes.margin.noRetailPrice')} />
      )}
      {PRICE_FIELDS.map((priceField) => {
        const price = product[priceField];
        if (!price) return null;
        const { percent, status } = calculateMargin(price, unitCost, { minMarginPercent });
        const label = t(`recipes.margin.${status}`, {
          priceName: t(`recipes.margin.${priceField}`),
          percent: formatDecimal(percent),
        });
        return <StatusBadge key={priceField} status={BADGE_STATUSES[status]} label={label} />;
      })}
    </Row>
  );
}
