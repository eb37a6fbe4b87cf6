// Shows whether the evening summary is on, and opens its setting.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatHour } from '@/features/dashboard/formatHour';
import { useBakery } from '@/state/books';
import { ListCard, ListRow } from '@/ui';

export function SummaryMailRow(): ReactElement {
  const { t } = useTranslation();
  const { summaryHour = null } = useBakery();
  return (
    <ListCard>
      <ListRow
        icon="mail"
        title={t('losses.summaryMail.title')}
        subtitle={
          summaryHour === null
            ? t('losses.summaryMail.off')
            : t('losses.summaryMail.dailyAt', { hour: formatHour(summaryHour) })
        }
        hasChevron
        onPress={() => router.push('/reports/losses/summary')}
      />
    </ListCard>
  );
}
