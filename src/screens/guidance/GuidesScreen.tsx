import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { rankGuides } from '../../../models/articles';
import { type Guide, type Topic, TOPICS } from '../../../models/content';
import { ArticleCard } from '../../components/guidance/ArticleCard';
import { TopicTabs } from '../../components/guidance/TopicTabs';
import { Screen } from '../../components/layout/Screen';
import { QueryContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useCountryPack } from '../../hooks/useCountryPack';
import { useMove } from '../../hooks/usePlan';
import { useCountryCode } from '../../hooks/useSession';

export function GuidesScreen(): ReactNode {
  const { t } = useTranslation();
  const countryCode = useCountryCode();
  const { movers } = useMove(countryCode);
  const [selectedTopic, setSelectedTopic] = useState<Topic>();

  function renderGroups(guides: Guide[]): ReactNode {
    const groups = (selectedTopic ? [selectedTopic] : TOPICS)
      .map((topic) => ({ topic, topicGuides: guides.filter((guide) => guide.topic === topic) }))
      .filter(({ topicGuides }) => topicGuides.length > 0);
    if (groups.length === 0) {
      return <EmptyState icon="menu-book" title={t('articles.emptyTitle')} hint={t('articles.emptyHint')} />;
    }
    return groups.map(({ topic, topicGuides }) => (
      <Fragment key={topic}>
        <SectionHeading>{t(`topics.${topic}`)}</SectionHeading>
        {topicGuides.map((guide) => (
          <ArticleCard
            key={guide.id}
            testID="guide-card"
            kind="guide"
            article={guide}
            countryCode={countryCode}
          />
        ))}
      </Fragment>
    ));
  }

  return (
    <Screen
      title={t('guides.title')}
      headerContent={<TopicTabs topic={selectedTopic} onChange={setSelectedTopic} />}
    >
      <QueryContent key={selectedTopic} query={useCountryPack(countryCode)}>
        {(pack) => renderGroups(rankGuides(pack, movers))}
      </QueryContent>
    </Screen>
  );
}
