// How many rows an import would add, update, leave alone and skip.
import { formatDecimal } from '@loafbook/core/decimal';
import type { PlanSummary } from '@loafbook/core/imports/plan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LeadCard, Text } from '@/ui';

export function PlanCounts({ counts }: Pick<PlanSummary, 'counts'>): ReactElement {
  const { t } = useTranslation();
  return (
    <LeadCard color="yellow">
      <Text variant="sheetTitle">
        {t('imports.preview.changes', {
          add: formatDecimal(counts.add),
          update: formatDecimal(counts.update),
        })}
      </Text>
      <Text>
        {t('imports.preview.others', {
          unchanged: formatDecimal(counts.unchanged),
          skip: formatDecimal(counts.skip),
        })}
      </Text>
    </LeadCard>
  );
}
