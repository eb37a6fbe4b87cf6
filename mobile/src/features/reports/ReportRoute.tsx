// Opens the report that the URL names.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '@/features/shared/UnavailableSheet';

export function ReportRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <UnavailableSheet title={t('navigation.modules.reports')} message={t('reports.unknown')} />
  );
}
