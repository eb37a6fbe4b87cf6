// Links to the dispatches that an outlet has yet to accept.
import { listDispatchesInTransit } from '@loafbook/core/distribution/overview';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/features/shared/names';
import { useDateFormat } from '@/features/shared/useDateFormat';
import { useBooks } from '@/state/books';
import { ListCard, ListRow } from '@/ui';

export function DispatchesInTransit({ toOutletId }: { toOutletId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const dispatches = useBooks(listDispatchesInTransit, toOutletId);
  if (dispatches.length === 0) return null;
  return (
    <ListCard>
      {dispatches.map(({ id, sentAt, lines }) => (
        <ListRow
          key={id}
          title={t('vans.notAccepted')}
          subtitle={joinDetails(
            formatInstant(sentAt),
            t('vans.itemCount', { count: lines.length })
          )}
          hasChevron
          onPress={() => router.navigate(`/deliveries/${id}`)}
        />
      ))}
    </ListCard>
  );
}
