// A stock count: the blind form, then its differences.
import type { AdjustmentRequest } from '@loafbook/core/stock/tables';
import { useState, type ReactElement } from 'react';

import { CountFormSheet } from './CountFormSheet';
import { CountResultSheet } from './CountResultSheet';

export function CountSheet(): ReactElement {
  const [requests, setRequests] = useState<AdjustmentRequest[] | null>(null);
  return requests ? (
    <CountResultSheet requests={requests} />
  ) : (
    <CountFormSheet onSaved={setRequests} />
  );
}
