// The first setup step that is not done yet.
import { SETUP_STEPS, type SetupProgress, type SetupStep } from '@loafbook/core/team/setupProgress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Drawing, type DrawingName, LeadCard, Text } from '@/ui';

import { openSetupStep } from './openSetupStep';

const STEP_DRAWINGS: Record<SetupStep, DrawingName> = {
  ingredient: 'sack',
  receipt: 'box',
  product: 'slicedBread',
  recipe: 'egg',
  run: 'loaf',
  sale: 'cake',
};

export function NextStepCard({ progress }: { progress: SetupProgress }): ReactElement {
  const { t } = useTranslation();
  const step = SETUP_STEPS.find((candidate) => !progress[candidate]) ?? 'sale';
  return (
    <LeadCard
      color="yellow"
      overline={t('dashboard.setup.position', {
        position: SETUP_STEPS.indexOf(step) + 1,
        total: SETUP_STEPS.length,
      })}
      title={t(`dashboard.setup.${step}.title`)}
      trailing={<Drawing name={STEP_DRAWINGS[step]} size={76} />}
    >
      <Text>{t(`dashboard.setup.${step}.message`)}</Text>
      <Button
        label={t(`dashboard.setup.${step}.action`)}
        variant="dark"
        trailingIcon="arrow-right"
        onPress={() => openSetupStep(step)}
      />
    </LeadCard>
  );
}
