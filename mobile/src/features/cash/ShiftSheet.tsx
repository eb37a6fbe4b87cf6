// One shift: its buttons while open, and the result of its count once closed.
import type { Books } from '@loafbook/core/books/books';
import type { Shift } from '@loafbook/core/cash/tables';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { useHistoryEntry } from '@/state/history';
import { Notice, Sheet } from '@/ui';

import { getUserName, joinDetails } from '../shared/names';
import { CashSummary } from './CashSummary';
import { ClosedShiftActions } from './ClosedShiftActions';
import { CountResultCard } from './CountResultCard';
import { MissingEntrySheet } from './MissingEntrySheet';
import { PayOutList } from './PayOutList';
import { ShiftActions } from './ShiftActions';
import { selectOutletName } from './shiftDetails';
import { ShiftTimes } from './ShiftTimes';

function selectOverline(books: Books, shift: Shift | undefined): string | undefined {
  return shift && joinDetails(selectOutletName(books, shift), getUserName(books, shift.userId));
}

function selectIsClosedTrip(books: Books, shift: Shift | undefined): boolean {
  return shift?.status === 'closed' && books.getRow('outlet', shift.outletId)?.kind === 'van';
}

export function ShiftSheet(): ReactElement {
  const { t } = useTranslation();
  const { shiftId } = useLocalSearchParams<{ shiftId: string }>();
  const { entry, ...lookup } = useHistoryEntry('shift', shiftId);
  const shift = entry?.row;
  const overline = useBooks(selectOverline, shift);
  const isClosedTrip = useBooks(selectIsClosedTrip, shift);
  // A link to a pruned trip arrives here, since only the fetched shift identifies it as a trip.
  if (isClosedTrip) return <Redirect href={`/trip/${shiftId}`} />;
  if (!shift) {
    return <MissingEntrySheet title={t('cash.title')} {...lookup} />;
  }

  const isOpen = shift.status === 'open';
  return (
    <Sheet
      title={t(`cash.result.${shift.status}`)}
      overline={overline}
      overlineColor="teal"
      footer={isOpen ? <ShiftActions shiftId={shiftId} /> : <ClosedShiftActions shift={shift} />}
    >
      {isOpen ? <Notice message={t('cash.result.blind')} /> : <CountResultCard shift={shift} />}
      <CashSummary shift={shift} />
      <ShiftTimes shift={shift} />
      <PayOutList shiftId={shiftId} />
    </Sheet>
  );
}
