// The one job that the driver should do now: wait, accept a load, or sell and close.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, LeadCard, Row } from '@/ui';

import { joinDetails } from '../../shared/names';
import { useDateFormat } from '../../shared/useDateFormat';
import type { TripDetails } from './tripDetails';

export function NextStepCard({ details }: { details: TripDetails | null }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  if (!details) {
    return (
      <LeadCard
        color="teal"
        title={t('trip.next.noneTitle')}
        caption={t('trip.next.noneMessage')}
      />
    );
  }

  const { trip, lines } = details;
  const [load] = details.unacceptedLoads;
  if (load) {
    return (
      <LeadCard
        color="orange"
        overline={formatInstant(load.sentAt)}
        title={t(trip.status === 'accepted' ? 'trip.next.reloadTitle' : 'trip.next.loadTitle')}
        caption={t('trip.next.loadMessage')}
      >
        <Button
          variant="dark"
          label={t('trip.next.checkLoad')}
          onPress={() => router.navigate(`/deliveries/${load.id}`)}
        />
      </LeadCard>
    );
  }

  const acceptedUnits = lines.reduce((sum, line) => sum + line.accepted, 0);
  return (
    <LeadCard
      color="yellow"
      title={t('trip.status.accepted')}
      caption={joinDetails(
        formatInstant(trip.openedAt),
        t('trip.next.took', { count: acceptedUnits })
      )}
    >
      <Row>
        <Button
          variant="secondary"
          flex={1}
          label={t('trip.close.title')}
          onPress={() => router.navigate(`/trip/${trip.id}/close`)}
        />
        <Button
          variant="dark"
          flex={1}
          label={t('trip.next.sell')}
          onPress={() => router.navigate('/till')}
        />
      </Row>
    </LeadCard>
  );
}
