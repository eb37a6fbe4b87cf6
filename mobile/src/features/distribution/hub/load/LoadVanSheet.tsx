// Opens the load form for `vanId`: blank, with the van's last load, or with the outputs of `runId`.
import { findLastLoad } from '@loafbook/core/distribution/overview';
import { findOpenTrip } from '@loafbook/core/distribution/trips';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '@/features/shared/UnavailableSheet';
import { getBooks } from '@/state/books';
import { useOutlets } from '@/state/outlets';
import { Sheet } from '@/ui';

import { NoVans } from '../NoVans';
import {
  formatUnitFields,
  getDefaultDriverId,
  getLastLoadPrefill,
  getRunPrefill,
  type LoadValues,
} from './loadForm';
import { LoadFormSheet } from './LoadFormSheet';

export function LoadVanSheet(): ReactElement {
  const { t } = useTranslation();
  const { vanId, runId, prefill } = useLocalSearchParams<{
    vanId?: string;
    runId?: string;
    prefill?: 'lastLoad';
  }>();
  const outlets = useOutlets();
  const books = getBooks();
  const vans = outlets.filter(({ kind }) => kind === 'van');
  const van =
    vans.find(({ id }) => id === vanId) ??
    vans.find(({ id }) => !findOpenTrip(books, id)) ??
    vans[0];
  const firstSource = outlets.find(({ kind }) => kind !== 'van');
  if (!van) {
    return (
      <Sheet title={t('vans.load.title')}>
        <NoVans />
      </Sheet>
    );
  }
  if (!firstSource)
    return <UnavailableSheet title={t('vans.load.title')} message={t('vans.load.noSource')} />;

  const defaultValues: LoadValues = {
    vanId: van.id,
    driverId: getDefaultDriverId(books, van.id),
    fromOutletId: findLastLoad(books, van.id)?.fromOutletId ?? firstSource.id,
    unitsByItemId: formatUnitFields(books),
    float: '',
    ...(prefill === 'lastLoad' ? getLastLoadPrefill(books, van.id) : undefined),
    ...(runId ? getRunPrefill(books, runId) : undefined),
  };
  return <LoadFormSheet defaultValues={defaultValues} />;
}
