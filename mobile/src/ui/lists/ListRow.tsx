// One row of a ListCard or VirtualList.
import type { ReactElement, ReactNode } from 'react';

import { spacing, type TextColor, type TextVariant } from '@/theme';

import { FlatPressable } from '../buttons/FlatPressable';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Figure } from '../text/Figure';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { createThemedStyles } from '../theme/styles';

interface ListRowProps {
  title: ReactNode;
  titleVariant?: TextVariant;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  valueColor?: TextColor;
  valueCaption?: string;
  /** Rendered outside the pressable area, so it may be a control of its own. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  /** Rendered under the title: badges or a progress bar. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleVariant = 'rowTitle',
  subtitle,
  icon,
  leading,
  value,
  valueColor,
  valueCaption,
  trailing,
  hasChevron,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <Row style={styles.content}>
      {icon && <Icon name={icon} />}
      {leading}
      <Column flex={1} gap="xxs">
        <Column gap="none">
          <Text variant={titleVariant}>{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {children}
      </Column>
      {value || valueCaption ? (
        <Column gap="none" style={styles.values}>
          {value ? (
            <Figure color={valueColor} align="right">
              {value}
            </Figure>
          ) : null}
          {valueCaption ? (
            <Text variant="caption" color="secondary" align="right">
              {valueCaption}
            </Text>
          ) : null}
        </Column>
      ) : null}
      {hasChevron && <Icon name="chevron-right" />}
    </Row>
  );
  return (
    <Row>
      <Column flex={1}>
        {onPress ? (
          <FlatPressable isSingleTap onPress={onPress}>
            {content}
          </FlatPressable>
        ) : (
          content
        )}
      </Column>
      {trailing ? <Row style={styles.trailing}>{trailing}</Row> : null}
    </Row>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  content: { minHeight: sizes.row, paddingVertical: spacing.sm },
  values: { maxWidth: '55%' },
  trailing: { paddingVertical: spacing.xs },
}));
