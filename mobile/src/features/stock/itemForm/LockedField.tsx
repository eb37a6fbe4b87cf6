// A form value that cannot be edited, with the reason.
import type { ReactElement } from 'react';

import { Field, Icon, Row, Text } from '@/ui';

interface LockedFieldProps {
  label: string;
  value: string;
  reason: string;
}

export function LockedField({ label, value, reason }: LockedFieldProps): ReactElement {
  return (
    <Field label={label} hint={reason}>
      <Row gap="xs">
        <Icon name="lock" size="small" color="secondary" />
        <Text variant="rowTitle">{value}</Text>
      </Row>
    </Field>
  );
}
