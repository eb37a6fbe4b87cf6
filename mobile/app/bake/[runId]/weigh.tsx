import type { ReactElement } from 'react';

import { WeighSheet } from '@/features/production/weigh/WeighSheet';
import { RunRoute } from '@/features/production/RunRoute';

export default function WeighSheetRoute(): ReactElement {
  return <RunRoute sheet={WeighSheet} />;
}
