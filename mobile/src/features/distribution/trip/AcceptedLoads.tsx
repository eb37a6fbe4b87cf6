// A trip's accepted loads, each of which opens what was sent and counted.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import type { Dispatch } from '@loafbook/core/distribution/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { ListCard, SectionHeading } from '@/ui';

import { DeliveryRow } from '../deliveries/DeliveryRow';

function selectAcceptedLoads(books: Books, tripId: string): Dispatch[] {
  const loads = books
    .findRows('dispatch', 'status', 'accepted')
    .filter((load) => load.tripId === tripId);
  return sortBy(loads, (load) => load.sentAt);
}

export function AcceptedLoads({ tripId }: { tripId: string }): ReactElement | null {
  const { t } = useTranslation();
  const loads = useBooks(selectAcceptedLoads, tripId);
  if (loads.length === 0) return null;
  return (
    <>
      <SectionHeading>{t('trip.loads')}</SectionHeading>
      <ListCard aria-label={t('trip.loads')}>
        {loads.map((load) => (
          <DeliveryRow key={load.id} dispatch={load} />
        ))}
      </ListCard>
    </>
  );
}
