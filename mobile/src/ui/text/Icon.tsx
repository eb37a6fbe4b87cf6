// A decorative Feather icon in a text colour of the enclosing surface.
import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactElement } from 'react';

import type { TextColor } from '@/theme';

import { useTextColors, useTheme } from '../theme/themeContext';

export type IconName = keyof typeof Feather.glyphMap;

const ICON_SIZES = { small: 13, medium: 20, large: 26 };

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: TextColor;
}

export const Icon = memo(function Icon({
  name,
  size = 'medium',
  color = 'primary',
}: IconProps): ReactElement {
  const { scale } = useTheme();
  const textColors = useTextColors();
  return (
    <Feather aria-hidden name={name} size={ICON_SIZES[size] * scale} color={textColors[color]} />
  );
});
