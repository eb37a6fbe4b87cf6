// A day's total, what it is based on, and the link to the shopping list.
import { sumBy } from '@loafbook/core/arithmetic';
import { formatDay } from '@loafbook/core/calendar';
import { formatDecimal } from '@loafbook/core/decimal';
import type { DayPlan } from '@loafbook/core/planning/bakePlan';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, LeadCard } from '@/ui';

export function DaySummary({ plan }: { plan: DayPlan }): ReactElement {
  const { t } = useTranslation();
  const { day, basis, sampleCount, lines } = plan;
  const weekday = formatDay(day, 'weekday');
  const units = sumBy(lines, (line) => (line.source === 'purchase' ? 0 : line.neededUnits));
  return (
    <LeadCard
      color="teal"
      overline={t('planning.toBake', { weekday })}
      figure={formatDecimal(units, 0)}
      caption={t(`planning.basis.${basis}`, { weekday, sampleCount })}
    >
      <Button
        variant="dark"
        icon="shopping-cart"
        label={t('planning.shopping.title')}
        onPress={() => router.navigate('/plan/shopping')}
      />
    </LeadCard>
  );
}
