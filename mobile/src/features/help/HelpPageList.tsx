// Help pages as rows of title and summary.
import type { ReactElement } from 'react';

import { ListCard, ListRow } from '@/ui';

import type { HelpPage, HelpPageName } from './helpPages';

interface HelpPageListProps {
  pages: readonly HelpPage[];
  onSelect: (pageName: HelpPageName) => void;
}

export function HelpPageList({ pages, onSelect }: HelpPageListProps): ReactElement {
  return (
    <ListCard>
      {pages.map(({ name, icon, title, summary }) => (
        <ListRow
          key={name}
          icon={icon}
          title={title}
          subtitle={summary}
          hasChevron
          onPress={() => onSelect(name)}
        />
      ))}
    </ListCard>
  );
}
