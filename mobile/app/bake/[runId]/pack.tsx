import type { ReactElement } from 'react';

import { PackRunSheet } from '@/features/production/pack/PackRunSheet';
import { RunRoute } from '@/features/production/RunRoute';

export default function PackRunSheetRoute(): ReactElement {
  return <RunRoute sheet={PackRunSheet} />;
}
