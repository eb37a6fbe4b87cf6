// Ranked groups of losses, each with a bar relative to the largest.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/features/shared/names';
import { useFormatMoney } from '@/state/books';
import { spacing } from '@/theme';
import {
  Column,
  createThemedStyles,
  Figure,
  FlatPressable,
  Icon,
  ListCard,
  ProgressBar,
  Row,
  Text,
} from '@/ui';

import type { LossGroupRow } from './lossRows';

interface LossRankingProps {
  rows: LossGroupRow[];
  onOpen: (key: string) => void;
}

export function LossRanking({ rows, onOpen }: LossRankingProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const maxAmount = Math.max(...rows.map(({ amount }) => amount));
  // In a ListRow a bar's width would depend on the amount beside it, so bars would not compare.
  return (
    <ListCard>
      {rows.map(({ key, name, details, amount, isRecovery }) => (
        <FlatPressable key={key} isSingleTap onPress={() => onOpen(key)}>
          <Row style={styles.row}>
            <Column flex={1} gap="xxs">
              <Row>
                <Column flex={1}>
                  <Text variant="rowTitle">{name}</Text>
                </Column>
                <Figure align="right">{formatMoney(amount)}</Figure>
              </Row>
              <Text variant="caption" color="secondary">
                {joinDetails(isRecovery && t('losses.netRecovery'), details)}
              </Text>
              {amount > 0 && (
                <ProgressBar label={t('losses.share', { name })} fraction={amount / maxAmount} />
              )}
            </Column>
            <Icon name="chevron-right" />
          </Row>
        </FlatPressable>
      ))}
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  row: { minHeight: sizes.row, paddingVertical: spacing.sm },
}));
