import type { ReactElement } from 'react';

import { CancelRunSheet } from '@/features/production/CancelRunSheet';
import { RunRoute } from '@/features/production/RunRoute';

export default function CancelRunSheetRoute(): ReactElement {
  return <RunRoute sheet={CancelRunSheet} />;
}
