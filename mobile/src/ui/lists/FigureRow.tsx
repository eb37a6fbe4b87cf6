// A row in a table of figures. Unlike ListRow, its figures align and its bars share one width.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/theme';

import { FlatPressable } from '../buttons/FlatPressable';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Figure } from '../text/Figure';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { createThemedStyles } from '../theme/styles';

interface FigureRowProps {
  label: string;
  isEmphasized?: boolean;
  details?: string;
  figure: string;
  figureCaption?: string;
  /** Aligns a row that opens nothing with neighbours that do. */
  hasChevronSpace?: boolean;
  onPress?: () => void;
  /** Spans the label and the figure, such as a bar. */
  children?: ReactNode;
}

export function FigureRow({
  label,
  isEmphasized,
  details,
  figure,
  figureCaption,
  hasChevronSpace,
  onPress,
  children,
}: FigureRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <Row gap="xxs" style={styles.content}>
      <Column flex={1} gap="xxs">
        <Row>
          <Column flex={1}>
            <Text variant={isEmphasized ? 'rowTitle' : 'body'}>{label}</Text>
          </Column>
          <Column gap="none" style={styles.figures}>
            <Figure align="right">{figure}</Figure>
            {figureCaption ? (
              <Text variant="caption" color="secondary" align="right">
                {figureCaption}
              </Text>
            ) : null}
          </Column>
        </Row>
        {details ? (
          <Text variant="caption" color="secondary">
            {details}
          </Text>
        ) : null}
        {children}
      </Column>
      {(onPress || hasChevronSpace) && (
        <View style={!onPress && styles.invisible}>
          <Icon name="chevron-right" />
        </View>
      )}
    </Row>
  );
  return onPress ? (
    <FlatPressable isSingleTap onPress={onPress}>
      {content}
    </FlatPressable>
  ) : (
    content
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  content: { minHeight: sizes.row, paddingVertical: spacing.xs },
  figures: { maxWidth: '62%' },
  invisible: { opacity: 0 },
}));
