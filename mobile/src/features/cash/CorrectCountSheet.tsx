// Loads the closed shift that a Manager corrects.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/state/books';
import { useHistoryEntry } from '@/state/history';

import { UnavailableSheet } from '../shared/UnavailableSheet';
import { CorrectCountForm } from './CorrectCountForm';
import { MissingEntrySheet } from './MissingEntrySheet';

export function CorrectCountSheet(): ReactElement {
  const { t } = useTranslation();
  const canSupervise = usePermission('supervise');
  const { shiftId } = useLocalSearchParams<{ shiftId: string }>();
  const { entry, ...lookup } = useHistoryEntry('shift', shiftId);
  const title = t('cash.correct.title');
  if (!canSupervise) return <UnavailableSheet title={title} message={t('cash.managersOnly')} />;
  if (!entry || entry.row.countedCash === null) {
    return <MissingEntrySheet title={title} {...lookup} />;
  }
  return <CorrectCountForm entry={entry} />;
}
