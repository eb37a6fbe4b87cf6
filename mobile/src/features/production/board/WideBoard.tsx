// The board on a wide screen: one column per stage.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView } from 'react-native';

import { layout, radii, spacing } from '@/theme';
import { createThemedStyles, Surface, Text } from '@/ui';

import type { BoardProps } from './boardProps';
import { RunCard } from './RunCard';

const MIN_COLUMN_WIDTH = 220;

export function WideBoard({ columns, now }: BoardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView horizontal contentContainerStyle={styles.board}>
      {columns.map(({ stage, runs }) => (
        <Surface
          key={stage}
          name="well"
          role="region"
          aria-label={t(`production.stages.${stage}.name`)}
          style={styles.column}
        >
          <Text role="heading" aria-level={2} variant="cardTitle" style={styles.heading}>
            {t(`production.stages.${stage}.name`)}
          </Text>
          <FlatList
            data={runs}
            renderItem={({ item }) => <RunCard run={item} stage={stage} now={now} />}
            ListEmptyComponent={
              <Text color="secondary">{t(`production.stages.${stage}.empty`)}</Text>
            }
            contentContainerStyle={styles.cards}
          />
        </Surface>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ scale }) => ({
  board: { flexGrow: 1, gap: spacing.md, padding: layout.gutter, paddingTop: spacing.xxs },
  column: { flexGrow: 1, width: MIN_COLUMN_WIDTH * scale, borderRadius: radii.tile },
  heading: { flexShrink: 0, paddingTop: spacing.md, paddingHorizontal: spacing.sm },
  cards: { gap: spacing.sm, padding: spacing.sm },
}));
