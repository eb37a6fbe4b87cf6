// Every setup step, marked as it is done.
import { SETUP_STEPS, type SetupProgress } from '@loafbook/core/team/setupProgress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Figure, ListCard, ListRow, SectionHeading, StatusBadge } from '@/ui';

import { openSetupStep } from './openSetupStep';

export function SetupChecklist({ progress }: { progress: SetupProgress }): ReactElement {
  const { t } = useTranslation();
  const heading = t(progress.sale ? 'dashboard.setup.headingAfterSale' : 'dashboard.setup.heading');
  return (
    <>
      <SectionHeading>{heading}</SectionHeading>
      <ListCard aria-label={heading}>
        {SETUP_STEPS.map((step, index) => (
          <ListRow
            key={step}
            leading={<Figure color={progress[step] ? 'teal' : 'orange'}>{index + 1}</Figure>}
            title={t(`dashboard.setup.${step}.summary`)}
            titleVariant={progress[step] ? 'body' : 'bodyBold'}
            hasChevron={!progress[step]}
            trailing={
              progress[step] && <StatusBadge status="success" label={t('dashboard.setup.done')} />
            }
            onPress={() => openSetupStep(step)}
          />
        ))}
      </ListCard>
    </>
  );
}
