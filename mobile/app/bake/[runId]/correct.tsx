import type { ReactElement } from 'react';

import { CorrectRunSheet } from '@/features/production/CorrectRunSheet';
import { RunRoute } from '@/features/production/RunRoute';

export default function CorrectRunSheetRoute(): ReactElement {
  return <RunRoute sheet={CorrectRunSheet} />;
}
