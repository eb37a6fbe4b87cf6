// The yield of one recipe or one person.
import { type Books } from '@loafbook/core/books/books';
import { formatYield } from '@loafbook/core/production/yield';
import { type YieldGroup, type YieldReport } from '@loafbook/core/production/yieldReport';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRowName, getUserName } from '@/features/shared/names';
import { useBooks } from '@/state/books';
import { ListRow } from '@/ui';

interface YieldRowProps {
  grouping: keyof YieldReport;
  group: YieldGroup;
}

function selectName(books: Books, grouping: keyof YieldReport, id: string): string {
  return grouping === 'byRecipe' ? getRowName(books, 'recipe', id) : getUserName(books, id);
}

export function YieldRow({ grouping, group }: YieldRowProps): ReactElement {
  const { t } = useTranslation();
  const name = useBooks(selectName, grouping, group.id);
  return (
    <ListRow
      title={name}
      subtitle={t('production.history.runCount', { count: group.runCount })}
      value={formatYield(group)}
      valueColor={group.status === 'red' ? 'red' : 'primary'}
      valueCaption={t(`production.history.statuses.${group.status}`)}
    />
  );
}
