import { UnsafeIntegerError } from '@loafbook/core/arithmetic';
import type { Books } from '@loafbook/core/books/books';
import { forecastPrices, type ProductForecast, type Scenario } from '@loafbook/core/prices/whatIf';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { allowBlank, createMarginField, createMoneyField } from '../shared/fieldSchemas';

export const scenarioSchema = z.object({
  costs: z
    .array(
      z.object({ itemId: z.string(), cost: allowBlank(createMoneyField({ allowZero: true })) })
    )
    .transform((lines) =>
      lines.flatMap(({ itemId, cost }) => (cost === null ? [] : [{ itemId, cost }]))
    ),
  targetPercent: createMarginField(),
  step: createMoneyField(),
});

export type ScenarioForm = UseFormReturn<
  z.input<typeof scenarioSchema>,
  unknown,
  z.output<typeof scenarioSchema>
>;

/** Null if the form is invalid or its figures overflow. */
export function selectForecasts(
  books: Books,
  scenario: Scenario | undefined,
  excludedIds: ReadonlySet<string>
): ProductForecast[] | null {
  try {
    return scenario ? forecastPrices(books, scenario, excludedIds) : null;
  } catch (error) {
    if (error instanceof UnsafeIntegerError) return null;
    throw error;
  }
}
