// A run on the board. Its button and a swipe both take the run's next step.
import type { Instant } from '@loafbook/core/calendar';
import type { BoardStage, ProductionRun, RunOutput } from '@loafbook/core/production/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBooks } from '@/state/books';
import { Button, Card, Column, LeadCard, Text } from '@/ui';

import { joinDetails } from '@/features/shared/names';
import { selectRunView } from '../runView';
import { formatElapsedTime } from './formatElapsedTime';
import { RunLinks } from './RunLinks';
import { RunOutputs } from './RunOutputs';
import { RunYield } from './RunYield';
import { SwipeAction } from './SwipeAction';
import { useRunAction } from './useRunAction';

interface RunCardProps {
  run: ProductionRun;
  /** Defaults to the outputs in the device's books. */
  runOutputs?: RunOutput[];
  stage: BoardStage;
  now: Instant;
  isLead?: boolean;
  onAdvanced?: (stage: BoardStage) => void;
}

export function RunCard({
  run,
  runOutputs,
  stage,
  now,
  isLead,
  onAdvanced,
}: RunCardProps): ReactElement {
  const { t } = useTranslation();
  const { recipeName, batchesLabel, starterName, outletName, outputs } = useBooks(
    selectRunView,
    run,
    runOutputs
  );
  const action = useRunAction(run, onAdvanced);
  const duration = formatElapsedTime(run.stageChangedAt, now);

  const body = (
    <>
      <RunOutputs outputs={outputs} isAwaitingCount={stage === 'packaging' && !run.packedAt} />
      {run.packedAt !== null && <RunYield outputs={outputs} />}
      {action && (
        <Button
          label={action.label}
          onPress={action.onPress}
          trailingIcon="arrow-right"
          variant={isLead ? 'dark' : 'secondary'}
          size={isLead ? 'regular' : 'small'}
        />
      )}
      <RunLinks run={run} />
    </>
  );
  const card = isLead ? (
    <LeadCard
      color="teal"
      overline={joinDetails(t(`production.stages.${stage}.name`), duration)}
      title={recipeName}
      caption={joinDetails(
        batchesLabel,
        t('production.startedBy', { name: starterName }),
        outletName
      )}
    >
      {body}
    </LeadCard>
  ) : (
    <Card>
      <Column gap="none">
        <Text variant="rowTitle">{recipeName}</Text>
        <Text variant="caption" color="secondary">
          {joinDetails(batchesLabel, duration, starterName, outletName)}
        </Text>
      </Column>
      {body}
    </Card>
  );
  return (
    <View role="article" aria-label={recipeName}>
      {action ? (
        <SwipeAction label={action.swipeLabel} onSwipe={action.onPress}>
          {card}
        </SwipeAction>
      ) : (
        card
      )}
    </View>
  );
}
