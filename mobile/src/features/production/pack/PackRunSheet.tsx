// Opens the count form for the run in the URL.
import type { Books } from '@loafbook/core/books/books';
import type { ProductionRun } from '@loafbook/core/production/tables';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';

import { UnavailableSheet } from '@/features/shared/UnavailableSheet';
import { PackRunForm } from './PackRunForm';

function selectRun(books: Books, runId: string): ProductionRun | undefined {
  return books.getRow('productionRun', runId);
}

export function PackRunSheet(): ReactElement {
  const { t } = useTranslation();
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const run = useBooks(selectRun, runId);
  if (run) return <PackRunForm run={run} />;
  return (
    <UnavailableSheet
      title={t('production.pack.title')}
      message={t('refusals.not_found.productionRun')}
    />
  );
}
