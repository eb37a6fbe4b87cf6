// Review's section for counts and adjustments: the oldest few, and a link to the rest.
import type { RequestGroup } from '@loafbook/core/stock/differences';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/ui';

import { RequestGroupRow } from './RequestGroupRow';

const MAX_ROW_COUNT = 5;

export function ApprovalsSection({ groups }: { groups: RequestGroup[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard aria-label={t('movements.approvals.title')}>
      {groups.slice(0, MAX_ROW_COUNT).map((group) => (
        <RequestGroupRow key={group.recordId} group={group} />
      ))}
      {groups.length > MAX_ROW_COUNT && (
        <ListRow
          title={t('movements.approvals.seeAll', { count: groups.length })}
          hasChevron
          onPress={() => router.push('/stock/approvals')}
        />
      )}
    </ListCard>
  );
}
