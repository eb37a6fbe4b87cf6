// One help page, with links to the other pages of its module.
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, SectionHeading, Sheet, Text } from '@/ui';

import { HelpPageList } from './HelpPageList';
import { useHelpPages } from './helpPages';
import { listRelatedPageNames } from './modulePages';

export function HelpPageSheet(): ReactElement {
  const { t } = useTranslation();
  const { pageName } = useLocalSearchParams<'/help/[pageName]'>();
  const pages = useHelpPages();
  const page = pages.find(({ name }) => name === pageName);
  if (!page) return <Redirect href="/help" />;
  const relatedNames = listRelatedPageNames(page.name);
  const relatedPages = pages.filter(({ name }) => relatedNames.includes(name));
  return (
    <Sheet title={page.title} overline={t('help.title')}>
      {page.sections.map(({ heading, body }) => (
        <Card key={heading}>
          <Text role="heading" aria-level={2} variant="cardTitle">
            {heading}
          </Text>
          <Text>{body}</Text>
        </Card>
      ))}
      {relatedPages.length > 0 && (
        <>
          <SectionHeading>{t('help.related')}</SectionHeading>
          <HelpPageList pages={relatedPages} onSelect={(name) => router.replace(`/help/${name}`)} />
        </>
      )}
    </Sheet>
  );
}
