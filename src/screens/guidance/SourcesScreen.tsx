import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { groupSourcesByPublisher } from '../../../models/articles';
import { SourceRow } from '../../components/guidance/SourceRow';
import { Screen } from '../../components/layout/Screen';
import { ItemList } from '../../components/lists/ItemList';
import { SectionCard } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { useSelectedPack } from '../../hooks/useCountryPack';

export function SourcesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useSelectedPack();
  const groups = query.currentData ? groupSourcesByPublisher(query.currentData) : [];
  return (
    <Screen title={t('sources.title')}>
      <ItemList
        query={query}
        items={groups.map((group) => ({ ...group, id: group.publisher }))}
        header={<Notice text={t('sources.intro')} />}
        empty={{ icon: 'account-balance', title: t('articles.emptyTitle'), hint: t('articles.emptyHint') }}
        renderItem={({ publisher, sources }) => (
          <SectionCard title={publisher}>
            {sources.map((source) => (
              <SourceRow key={source.url} source={source} showsPublisher={false} />
            ))}
          </SectionCard>
        )}
      />
    </Screen>
  );
}
