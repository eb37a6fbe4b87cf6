// Links from a record in Review to the sale, delivery or other row that it concerns.
import type { ReviewEntry } from '@loafbook/core/review/entries';
import { listSubjects, type SubjectKind } from '@loafbook/core/review/subjects';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/state/books';
import { ListCard, ListRow, type IconName } from '@/ui';

const LINKS: Record<SubjectKind, { icon: IconName; getHref: (id: string) => Href }> = {
  sale: { icon: 'shopping-bag', getHref: (id) => `/sales/${id}` },
  dispatch: { icon: 'package', getHref: (id) => `/deliveries/${id}` },
  trip: { icon: 'truck', getHref: (id) => `/trip/${id}` },
  shift: { icon: 'inbox', getHref: (id) => `/shift/${id}` },
  productionRun: { icon: 'layers', getHref: (id) => `/bake/${id}` },
  customerOrder: { icon: 'clipboard', getHref: (id) => `/orders/${id}` },
  customer: { icon: 'user', getHref: (id) => `/customers/${id}` },
  movement: { icon: 'list', getHref: (id) => `/stock/movement/${id}` },
};

export function SubjectLinks({ entry }: { entry: ReviewEntry }): ReactElement | null {
  const { t } = useTranslation();
  const subjects = useBooks(listSubjects, entry);
  if (subjects.length === 0) return null;
  return (
    <ListCard>
      {subjects.map(({ kind, id }) => (
        <ListRow
          key={kind}
          icon={LINKS[kind].icon}
          title={t(`review.subjects.${kind}`)}
          hasChevron
          onPress={() => router.push(LINKS[kind].getHref(id))}
        />
      ))}
    </ListCard>
  );
}
