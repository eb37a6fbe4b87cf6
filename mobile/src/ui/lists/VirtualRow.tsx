// One row of a VirtualList, with its part of the card's outline.
import { memo, type ReactElement, type ReactNode, type Ref } from 'react';
import type { View } from 'react-native';

import { borderWidths, radii, spacing } from '@/theme';

import { VIRTUAL_ITEM_PROPS } from '../keyboard/virtualCells';
import { Divider } from '../layout/Divider';
import { Surface } from '../layout/Surface';
import { createThemedStyles, selectStyles } from '../theme/styles';

interface VirtualRowProps<Item> {
  item: Item;
  renderRow: (item: Item) => ReactNode;
  isFirst: boolean;
  isLast: boolean;
  role?: 'listitem';
  ref?: Ref<View>;
}

// The cast restores the type parameter, which memo drops.
export const VirtualRow = memo(function VirtualRow<Item>({
  item,
  renderRow,
  isFirst,
  isLast,
  role,
  ref,
}: VirtualRowProps<Item>): ReactElement {
  const styles = useStyles();
  return (
    <Surface
      {...VIRTUAL_ITEM_PROPS}
      ref={ref}
      name="card"
      role={role}
      style={selectStyles(styles, 'row', { first: isFirst, last: isLast })}
    >
      {renderRow(item)}
      {!isLast && <Divider />}
    </Surface>
  );
}) as <Item>(props: VirtualRowProps<Item>) => ReactElement;

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    // FlashList positions rows to within 1 px, so rows overlap to keep the outline unbroken.
    paddingBottom: borderWidths.strong,
    marginBottom: -borderWidths.strong,
    paddingHorizontal: spacing.md,
    borderColor: colors.outline,
    borderLeftWidth: borderWidths.strong,
    borderRightWidth: borderWidths.strong,
  },
  first: {
    paddingTop: spacing.xxs,
    borderTopWidth: borderWidths.strong,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    paddingBottom: spacing.xxs,
    borderBottomWidth: borderWidths.strong,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
