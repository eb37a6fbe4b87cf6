// The label above a control, and the hint or error beneath it.
import type { ReactElement, ReactNode } from 'react';

import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only, for a field that its row already labels. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  flex?: number;
  width?: number;
}

export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  flex,
  width,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xxs" flex={flex} style={{ width }}>
      {!isLabelHidden && (
        <Text variant="captionBold" color="secondary">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Row role="alert" aria-live="assertive" accessible gap="xxs">
          <Icon name="alert-circle" size="small" color="red" />
          <Text variant="captionBold" color="red">
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="tertiary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
