// Opens the import from a list or its empty state.
import type { ImportKind } from '@loafbook/core/imports/columns';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui';

const ROUTES = { items: '/stock/import', customers: '/customers/import' } as const;

export function ImportButton({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon="upload"
      label={t(`imports.${kind}.title`)}
      onPress={() => router.push(ROUTES[kind])}
    />
  );
}
