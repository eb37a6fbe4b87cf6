// Marks a single product whose count is far from its expected units.
import type { RunOutput } from '@loafbook/core/production/tables';
import { formatYield, getOutputDeviation, calculateYield } from '@loafbook/core/production/yield';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRowName } from '@/features/shared/names';
import { useBooks } from '@/state/books';
import { StatusBadge } from '@/ui';

export function OutputDeviation({ output }: { output: RunOutput }): ReactElement | null {
  const { t } = useTranslation();
  const name = useBooks(getRowName, 'item', output.productItemId);
  const deviation = getOutputDeviation(output);
  if (!deviation) return null;
  const percent = formatYield(calculateYield([output]));
  return (
    <StatusBadge status="warning" label={t(`production.yield.${deviation}`, { name, percent })} />
  );
}
