// The title and introduction of an AccountPage.
import type { ReactElement } from 'react';

import { Column, Text } from '@/ui';

export function PageHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column gap="xxs">
      <Text role="heading" variant="sheetTitle">
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
    </Column>
  );
}
