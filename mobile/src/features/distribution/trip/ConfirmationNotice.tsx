// Whether a Manager has checked a closed trip's counts.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Notice } from '@/ui';

import { getUserName } from '../../shared/names';
import type { TripDetails } from './tripDetails';

export function ConfirmationNotice({ details }: { details: TripDetails }): ReactElement {
  const { t } = useTranslation();
  const { confirmedBy } = details.trip;
  const name = useBooks(getUserName, confirmedBy ?? '');
  if (details.shift.countedCash === null)
    return <Notice status="warning" message={t('trip.confirm.cashUncounted')} />;
  return confirmedBy ? (
    <Notice status="success" message={t('trip.confirm.confirmedBy', { name })} />
  ) : (
    <Notice message={t('trip.confirm.pending')} />
  );
}
