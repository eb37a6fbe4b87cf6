// The rule between a receipt's sections. It is an SVG because iOS cannot dash a single border.
import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';

import { borderWidths, spacing } from '@/theme';
import { useTheme } from '@/ui';

export function DashedRule(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={borderWidths.thin}>
      <Line x2="100%" y1="50%" y2="50%" stroke={colors.fieldEdge} strokeDasharray={[spacing.xxs]} />
    </Svg>
  );
}
