// One row of a ListCard or VirtualList.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { spacing, type TextColor, type TextVariant } from '@/theme';

import { FlatPressable } from '../buttons/FlatPressable';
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
    <>
      {icon && <Icon name={icon} />}
      {leading}
      <View style={styles.labels}>
        <Text variant={titleVariant}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="secondary" style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {value || valueCaption ? (
        <View style={styles.values}>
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
        </View>
      ) : null}
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <FlatPressable isSingleTap onPress={onPress} style={styles.content}>
          {content}
        </FlatPressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing ? <Row style={styles.trailing}>{trailing}</Row> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1, gap: spacing.xxs },
  // Cancels the gap, which would otherwise take one more view in every row.
  subtitle: { marginTop: -spacing.xxs },
  values: { maxWidth: '55%' },
  trailing: { paddingVertical: spacing.xs },
}));
