// Finds the run in the URL for a sheet, or says that it is missing.
import { type Books } from '@loafbook/core/books/books';
import { type ProductionRun } from '@loafbook/core/production/tables';
import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '@/features/shared/UnavailableSheet';
import { useBooks } from '@/state/books';

interface RunRouteProps {
  sheet: ComponentType<{ run: ProductionRun }>;
}

function selectRun(books: Books, runId: string): ProductionRun | undefined {
  return books.getRow('productionRun', runId);
}

export function RunRoute({ sheet: Content }: RunRouteProps): ReactElement {
  const { t } = useTranslation();
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const run = useBooks(selectRun, runId);
  if (run) return <Content run={run} />;
  return (
    <UnavailableSheet
      title={t('production.runTitle')}
      message={t('refusals.not_found.productionRun')}
    />
  );
}
