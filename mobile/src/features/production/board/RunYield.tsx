// A packed run's yield and, for those who may see costs, the value of the missing units.
import { sumMoney } from '@loafbook/core/money';
import type { RunOutput } from '@loafbook/core/production/tables';
import {
  calculateYield,
  calculateYieldLoss,
  formatYield,
  type YieldStatus,
} from '@loafbook/core/production/yield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney, usePermission } from '@/state/books';
import { Row, type Status, StatusBadge, Text } from '@/ui';

import { OutputDeviation } from './OutputDeviation';

const BADGE_STATUSES: Record<YieldStatus, Status> = {
  good: 'success',
  amber: 'warning',
  red: 'error',
};

export function RunYield({ outputs }: { outputs: RunOutput[] }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const canSeeCost = usePermission('readFinance');
  const runYield = calculateYield(outputs);
  const loss = sumMoney(outputs, calculateYieldLoss);
  return (
    <Row gap="xs" wrap>
      <StatusBadge
        status={BADGE_STATUSES[runYield.status]}
        label={t(`production.yield.${runYield.status}`, { percent: formatYield(runYield) })}
      />
      {(outputs.length > 1 || runYield.status === 'good') &&
        outputs.map((output) => <OutputDeviation key={output.id} output={output} />)}
      {canSeeCost && loss > 0 && (
        <Text variant="caption" color="secondary">
          {t('production.yield.loss', { amount: formatMoney(loss) })}
        </Text>
      )}
    </Row>
  );
}
