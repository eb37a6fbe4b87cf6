// The production board.
import type { Books } from '@loafbook/core/books/books';
import type { Instant } from '@loafbook/core/calendar';
import { listBoardRuns, listRunsInProgress } from '@loafbook/core/production/stages';
import { BOARD_STAGES } from '@loafbook/core/production/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IncomingDeliveryNotice } from '@/features/distribution/deliveries/IncomingDeliveryNotice';
import { useIsWide } from '@/hooks/useIsWide';
import { useBooks, usePermission } from '@/state/books';
import { useCurrentTime } from '@/state/clock';
import { layout, spacing } from '@/theme';
import { Button, Column, IconButton, Screen, Text } from '@/ui';

import type { BoardColumn } from './board/boardProps';
import { EmptyBoard } from './board/EmptyBoard';
import { PhoneBoard } from './board/PhoneBoard';
import { WideBoard } from './board/WideBoard';

function selectColumns(books: Books, now: Instant): BoardColumn[] {
  return BOARD_STAGES.map((stage) => ({ stage, runs: listBoardRuns(books, stage, now) }));
}

export function BakeScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const canPlan = usePermission('readFinance');
  const now = useCurrentTime();
  const columns = useBooks(selectColumns, now);
  const runCount = useBooks(listRunsInProgress).length;
  const isEmpty = columns.every(({ runs }) => runs.length === 0);
  const Board = isWide ? WideBoard : PhoneBoard;
  return (
    <Screen
      title={t('production.title')}
      overline={t('production.runCount', { count: runCount })}
      overlineColor={runCount > 0 ? 'teal' : 'tertiary'}
      actions={
        <>
          <IconButton
            icon="clock"
            label={t('production.history.title')}
            onPress={() => router.navigate('/bake/history')}
          />
          {!isWide && (
            <IconButton
              icon="book-open"
              label={t('production.openRecipes')}
              onPress={() => router.navigate('/recipes')}
            />
          )}
        </>
      }
      addAction={{ label: t('production.startRun'), onPress: () => router.navigate('/bake/start') }}
      isFullWidth={!isEmpty}
      isScrollable={isEmpty}
    >
      <IncomingDeliveryNotice style={!isEmpty && styles.gutter} />
      <View style={[styles.shortcut, !isEmpty && styles.gutter]}>
        <Column flex={isWide ? undefined : 1}>
          {canPlan ? (
            <Button
              variant="secondary"
              size="small"
              icon="calendar"
              label={t('planning.title')}
              onPress={() => router.navigate('/plan')}
            />
          ) : (
            <Text color="secondary">{t('production.baked.prompt')}</Text>
          )}
        </Column>
        <Button
          variant="secondary"
          size="small"
          icon="plus"
          label={t('production.baked.title')}
          onPress={() => router.navigate('/bake/start?mode=baked')}
        />
      </View>
      {isEmpty ? (
        <EmptyBoard />
      ) : (
        <Column flex={1} gap="sm">
          <Board columns={columns} now={now} />
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  gutter: { paddingHorizontal: layout.gutter, paddingBottom: spacing.xs },
});
