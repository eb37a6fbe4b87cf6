// Opens the form of the outlet that the URL names.
import type { Books } from '@loafbook/core/books/books';
import type { Outlet } from '@loafbook/core/team/tables';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';

import { UnavailableSheet } from '../shared/UnavailableSheet';
import { OutletForm } from './OutletForm';

function selectOutletById(books: Books, outletId: string): Outlet | undefined {
  return books.getRow('outlet', outletId);
}

export function EditOutletSheet(): ReactElement {
  const { t } = useTranslation();
  const { outletId } = useLocalSearchParams<'/team/outlet/[outletId]'>();
  const outlet = useBooks(selectOutletById, outletId);
  if (outlet) return <OutletForm key={outlet.id} outlet={outlet} />;
  return <UnavailableSheet title={t('team.notFound')} message={t('team.outlet.missing')} />;
}
