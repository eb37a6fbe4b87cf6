// One help page.
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Sheet, Text } from '@/ui';

import { useHelpPages } from './helpPages';

export function HelpPageSheet(): ReactElement {
  const { t } = useTranslation();
  const { pageName } = useLocalSearchParams<'/help/[pageName]'>();
  const page = useHelpPages().find(({ name }) => name === pageName);
  if (!page) return <Redirect href="/help" />;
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
    </Sheet>
  );
}
