// Replaces a sheet whose URL names something that is missing or that the member may not open.
import type { ReactElement } from 'react';

import { Notice, Sheet } from '@/ui';

interface UnavailableSheetProps {
  title: string;
  message: string;
}

export function UnavailableSheet({ title, message }: UnavailableSheetProps): ReactElement {
  return (
    <Sheet title={title}>
      <Notice status="warning" message={message} />
    </Sheet>
  );
}
