import type { ReactElement } from 'react';

import { ImportSheet } from '@/features/imports/ImportSheet';

export default function CustomerImportRoute(): ReactElement {
  return <ImportSheet kind="customers" />;
}
