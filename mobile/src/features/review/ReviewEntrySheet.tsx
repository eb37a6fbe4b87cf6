// One record in Review, with the actions that settle it.
import { findReviewEntry, isOpen } from '@loafbook/core/review/entries';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { Sheet } from '@/ui';

import { UnavailableSheet } from '../shared/UnavailableSheet';
import { getRecordTitle } from '../sync/describeRecord';
import { EntryActions } from './EntryActions';
import { EntryDetails } from './EntryDetails';
import { SubjectLinks } from './SubjectLinks';

export function ReviewEntrySheet(): ReactElement {
  const { t } = useTranslation();
  const { recordId } = useLocalSearchParams<'/review/[recordId]'>();
  const entry = useBooks(findReviewEntry, recordId);
  if (!entry) return <UnavailableSheet title={t('review.title')} message={t('review.missing')} />;
  return (
    <Sheet
      title={getRecordTitle(entry.recordType)}
      overline={t('review.title')}
      footer={isOpen(entry) && <EntryActions entry={entry} />}
    >
      <EntryDetails entry={entry} />
      <SubjectLinks entry={entry} />
    </Sheet>
  );
}
