// A day's total, what it is based on, and the runs that make it.
import { sumBy } from '@loafbook/core/arithmetic';
import { formatDay } from '@loafbook/core/calendar';
import { formatDecimal } from '@loafbook/core/decimal';
import type { DayPlan } from '@loafbook/core/planning/bakePlan';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkingOutletField } from '@/features/shared/WorkingOutletField';
import { Button, LeadCard, ListCard, SectionLabel } from '@/ui';

import { PlannedRunRow } from './PlannedRunRow';

export function DaySummary({ plan }: { plan: DayPlan }): ReactElement {
  const { t } = useTranslation();
  const { day, basis, sampleCount, lines, runs } = plan;
  const weekday = formatDay(day, 'weekday');
  const units = sumBy(lines, (line) => (line.source === 'purchase' ? 0 : line.neededUnits));
  return (
    <>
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
      {runs.length > 0 && (
        <>
          <SectionLabel>{t('planning.runs.title')}</SectionLabel>
          <WorkingOutletField />
          <ListCard aria-label={t('planning.runs.title')}>
            {runs.map((run) => (
              // A row holds one record id, so a changed run needs a new row.
              <PlannedRunRow key={`${day}:${run.recipe.id}:${run.batches}`} run={run} day={day} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
