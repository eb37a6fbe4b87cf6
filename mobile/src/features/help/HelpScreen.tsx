// The searchable list of help pages.
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearch } from '@/hooks/useSearch';
import { Screen, SearchField, Text } from '@/ui';

import { HelpPageList } from './HelpPageList';
import { useHelpPages, type HelpPage } from './helpPages';

function getPageText({ title, summary, sections }: HelpPage): string {
  return [title, summary, ...sections.flatMap(({ heading, body }) => [heading, body])].join(' ');
}

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const pages = useSearch(useHelpPages(), getPageText, query);
  return (
    <Screen title={t('help.title')} overline={t('help.overline')}>
      <SearchField label={t('help.search')} value={query} onChangeText={setQuery} />
      {pages.length === 0 ? (
        <Text color="secondary">{t('help.noMatches', { query })}</Text>
      ) : (
        <HelpPageList pages={pages} onSelect={(pageName) => router.push(`/help/${pageName}`)} />
      )}
    </Screen>
  );
}
