import { formatDecimal } from '@loafbook/core/decimal';
import { joinCountAndNoun, type ItemUnits } from '@loafbook/core/quantity';

import { i18next } from '@/i18n';

/** Returns "1 bag = 50,000 g", or undefined where it would say "1 piece = 1 piece". */
export function describeConversion({
  purchaseUnit,
  factor,
  recipeUnit,
}: ItemUnits): string | undefined {
  const quantity = joinCountAndNoun(formatDecimal(factor, 3), recipeUnit);
  if (quantity === joinCountAndNoun('1', purchaseUnit)) return undefined;
  return i18next.t('stock.conversion', { unit: purchaseUnit, quantity });
}
