// A heading on one line, whose font size steps down until it fits the available width.
import type { ReactElement } from 'react';

import type { TextVariant } from '@/theme';

import { Text } from './Text';
import { useFitText } from './useFitText';

interface FittedTitleProps {
  variant: TextVariant;
  children: string;
}

export function FittedTitle({ variant, children }: FittedTitleProps): ReactElement {
  const fitProps = useFitText(children);
  return (
    <Text {...fitProps} role="heading" variant={variant} numberOfLines={1}>
      {children}
    </Text>
  );
}
