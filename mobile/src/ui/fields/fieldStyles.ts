// The frame styles shared by text, search and picker fields.
import { borderWidths, radii, spacing } from '@/theme';

import { createThemedStyles } from '../theme/styles';

export const useFieldStyles = createThemedStyles(({ colors, sizes }) => ({
  frame: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: borderWidths.thin,
    borderColor: colors.fieldEdge,
  },
  search: {
    minHeight: sizes.target + 2 * borderWidths.strong,
    paddingRight: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: borderWidths.strong,
    borderColor: colors.controlEdge,
  },
  // An outline thickens the border without shifting the content.
  focused: {
    borderColor: colors.text,
    outlineColor: colors.text,
    outlineStyle: 'solid',
    outlineWidth: borderWidths.thin,
  },
  invalid: { borderColor: colors.red, outlineColor: colors.red },
  // The frame shows focus, so the input's own ring is removed.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.xs,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: sizes.field * 2, paddingVertical: spacing.md, textAlignVertical: 'top' },
  clearButton: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
