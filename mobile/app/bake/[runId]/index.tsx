import type { ReactElement } from 'react';

import { RunSheet } from '@/features/production/RunSheet';
import { RunRoute } from '@/features/production/RunRoute';

export default function RunSheetRoute(): ReactElement {
  return <RunRoute sheet={RunSheet} />;
}
