// The zigzag bottom edge of a receipt, stretched to the width of its parent.
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { borderWidths } from '@/theme';
import { useTheme } from '@/ui';

const TOOTH_COUNT = 20;
const TOOTH_DEPTH = 8;
const STROKE_WIDTH = borderWidths.strong;
const WIDTH = TOOTH_COUNT * 2 * TOOTH_DEPTH + STROKE_WIDTH;
const HEIGHT = TOOTH_DEPTH + STROKE_WIDTH;
const TOOTH_PATH = `l${TOOTH_DEPTH} ${TOOTH_DEPTH}l${TOOTH_DEPTH} -${TOOTH_DEPTH}`;

export function SerratedEdge(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path
        d={`M${STROKE_WIDTH / 2} 0${TOOTH_PATH.repeat(TOOTH_COUNT)}`}
        fill={colors.card}
        stroke={colors.outline}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
