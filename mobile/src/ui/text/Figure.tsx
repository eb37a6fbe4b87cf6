// A figure on one line, whose font size steps down until it fits the available width.
import { memo, type ReactElement } from 'react';

import { Text, type TextProps } from './Text';
import { useFitText } from './useFitText';

const VARIANTS = {
  lead: 'figureLead',
  large: 'figureLarge',
  medium: 'figureMedium',
  small: 'figureSmall',
} as const;

interface FigureProps extends Pick<TextProps, 'color' | 'align' | 'style' | 'testID'> {
  size?: keyof typeof VARIANTS;
  children: string | number;
}

export const Figure = memo(function Figure({
  size = 'small',
  style,
  children,
  ...textProps
}: FigureProps): ReactElement {
  const fitProps = useFitText(String(children));
  return (
    <Text
      {...textProps}
      {...fitProps}
      variant={VARIANTS[size]}
      numberOfLines={1}
      style={[style, fitProps.style]}
    >
      {children}
    </Text>
  );
});
