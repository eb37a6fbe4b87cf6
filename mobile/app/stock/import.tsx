import type { ReactElement } from 'react';

import { ImportSheet } from '@/features/imports/ImportSheet';

export default function ItemImportRoute(): ReactElement {
  return <ImportSheet kind="items" />;
}
