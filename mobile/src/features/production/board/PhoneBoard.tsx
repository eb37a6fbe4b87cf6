// The board on a phone: one stage at a time. The URL holds the stage and the run being followed.
import { sortBy } from '@loafbook/core/collections';
import type { BoardStage, ProductionRun } from '@loafbook/core/production/tables';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { layout, spacing } from '@/theme';
import { Column, Notice, SectionHeading, Segments, useBodyPadding } from '@/ui';

import type { BoardProps } from './boardProps';
import { RunCard } from './RunCard';

export function PhoneBoard({ columns, now }: BoardProps): ReactElement {
  const { t } = useTranslation();
  const padding = useBodyPadding();
  const params = useLocalSearchParams<{ stage?: string; runId?: string }>();
  const [initialStage] = useState(columns.find(({ runs }) => runs.length > 0)?.stage ?? 'mixing');
  const stage = columns.find((column) => column.stage === params.stage)?.stage ?? initialStage;
  const runs = sortBy(getRuns(stage), (run) => (run.id === params.runId ? 0 : 1));
  const latestFinishedRun = stage === 'ready' ? undefined : getRuns('ready')[0];

  function getRuns(columnStage: BoardStage): ProductionRun[] {
    return columns.find((column) => column.stage === columnStage)?.runs ?? [];
  }

  function showRunStage(runId: string, nextStage: BoardStage): void {
    router.setParams({ stage: nextStage, runId });
  }

  return (
    <>
      <View style={styles.stages}>
        <Segments
          label={t('production.stage')}
          options={columns.map((column) => ({
            value: column.stage,
            label: t(`production.stages.${column.stage}.tab`, { runCount: column.runs.length }),
          }))}
          value={stage}
          onChange={(nextStage) => router.setParams({ stage: nextStage, runId: undefined })}
        />
      </View>
      <FlatList
        key={stage}
        data={runs}
        renderItem={({ item, index }) => (
          <RunCard
            run={item}
            stage={stage}
            now={now}
            isLead={index === 0 && stage !== 'ready'}
            onAdvanced={(nextStage) => showRunStage(item.id, nextStage)}
          />
        )}
        ListEmptyComponent={<Notice message={t(`production.stages.${stage}.empty`)} />}
        ListFooterComponent={
          latestFinishedRun && (
            <Column>
              <SectionHeading>{t('production.justFinished')}</SectionHeading>
              <RunCard run={latestFinishedRun} stage="ready" now={now} />
            </Column>
          )
        }
        contentContainerStyle={[styles.cards, padding]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stages: { paddingHorizontal: layout.gutter, paddingTop: spacing.xxs },
  cards: { gap: spacing.md },
});
