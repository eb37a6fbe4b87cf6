// The dashboard's link to Review, shown while any record awaits the member.
import { countOpenRecords } from '@loafbook/core/review/entries';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks, useMember } from '@/state/books';
import { ListCard, ListRow } from '@/ui';

export function ReviewLink(): ReactElement | null {
  const { t } = useTranslation();
  const count = useBooks(countOpenRecords, useMember());
  if (count === 0) return null;
  return (
    <ListCard>
      <ListRow
        icon="check-square"
        title={t('review.title')}
        subtitle={t('review.openCount', { count })}
        hasChevron
        onPress={() => router.navigate('/review')}
      />
    </ListCard>
  );
}
