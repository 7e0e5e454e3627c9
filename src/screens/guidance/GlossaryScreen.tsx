import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesQuery } from '../../../models/text';
import { DefinitionCard } from '../../components/guidance/DefinitionCard';
import { Screen } from '../../components/layout/Screen';
import { ItemList } from '../../components/lists/ItemList';
import { SearchField } from '../../components/ui/SearchField';
import { useSelectedPack } from '../../hooks/useCountryPack';

export function GlossaryScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useSelectedPack();
  const [searchText, setSearchText] = useState('');
  const entries = (query.currentData?.glossaryTerms ?? [])
    .filter(({ term, aliases, definition }) =>
      matchesQuery([term, ...aliases, definition].join(' '), searchText),
    )
    .sort((a, b) => a.term.localeCompare(b.term));
  return (
    <Screen
      title={t('glossary.title')}
      headerContent={
        <SearchField placeholder={t('glossary.search')} value={searchText} onChange={setSearchText} />
      }
    >
      <ItemList
        query={query}
        items={entries}
        empty={{ icon: 'search-off', title: t('common.noMatches'), hint: t('search.emptyHint') }}
        renderItem={(entry) => <DefinitionCard entry={entry} />}
      />
    </Screen>
  );
}
