// A checkbox for a list row, whose label is read out but not drawn.
import type { ReactElement } from 'react';

import { borderWidths, radii } from '@/theme';

import { FlatPressable } from '../buttons/FlatPressable';
import { Surface } from '../layout/Surface';
import { Icon } from '../text/Icon';
import { createThemedStyles, selectStyles } from '../theme/styles';

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({ label, value, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <FlatPressable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Surface
        name={value ? 'teal' : 'card'}
        style={selectStyles(styles, 'box', { checked: value })}
      >
        {value && <Icon name="check" />}
      </Surface>
    </FlatPressable>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  box: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: borderWidths.strong,
    borderColor: colors.fieldEdge,
  },
  checked: { borderColor: colors.outline },
}));
