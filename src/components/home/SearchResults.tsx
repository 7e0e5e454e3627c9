import { type ReactNode, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CountryPack } from '../../../models/content';
import { SearchIndex } from '../../../models/search/SearchIndex';
import { ArticleCard } from '../guidance/ArticleCard';
import { DefinitionCard } from '../guidance/DefinitionCard';
import { EmptyState } from '../states/EmptyState';
import { Skeleton } from '../states/Skeleton';
import { SectionHeading } from '../ui/SectionHeading';

// A pack keeps its identity until its content changes, so each index is built once and freed with its pack.
const indexesByPack = new WeakMap<CountryPack, Promise<SearchIndex>>();

function useSearchIndex(pack: CountryPack): SearchIndex | null {
  const [index, setIndex] = useState<SearchIndex | null>(null);
  useEffect(() => {
    let isCurrent = true;
    const pendingIndex = indexesByPack.get(pack) ?? SearchIndex.build(pack);
    indexesByPack.set(pack, pendingIndex);
    void pendingIndex.then((builtIndex) => isCurrent && setIndex(builtIndex));
    return () => {
      isCurrent = false;
    };
  }, [pack]);
  return index;
}

export function SearchResults({ pack, searchText }: { pack: CountryPack; searchText: string }): ReactNode {
  const { t } = useTranslation();
  const index = useSearchIndex(pack);
  const deferredText = useDeferredValue(searchText);
  const results = useMemo(() => index?.search(deferredText), [index, deferredText]);

  if (!results) return <Skeleton />;
  const { articles, definitions } = results;
  if (articles.length === 0 && definitions.length === 0) {
    return <EmptyState icon="search-off" title={t('common.noMatches')} hint={t('search.emptyHint')} />;
  }
  return (
    <>
      {definitions.length > 0 && <SectionHeading>{t('glossary.title')}</SectionHeading>}
      {definitions.map((entry) => (
        <DefinitionCard key={entry.id} entry={entry} />
      ))}
      {articles.length > 0 && <SectionHeading>{t('search.results')}</SectionHeading>}
      {articles.map((match) => (
        <ArticleCard
          key={`${match.kind}/${match.article.id}`}
          testID="search-result"
          {...match}
          countryCode={pack.country.code}
        />
      ))}
    </>
  );
}
