import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseMarkdown, toListBlocks } from '../../../models/markdown';
import { getTextDirection } from '../../../models/text';
import { ITEM_APPEARANCES } from '../../components/guidance/appearances';
import { ArticleBody } from '../../components/guidance/ArticleBody';
import { ArticleIntro } from '../../components/guidance/ArticleIntro';
import { SourcesSection } from '../../components/guidance/SourcesSection';
import { DetailLayout } from '../../components/layout/DetailLayout';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { SectionCard } from '../../components/ui/Card';
import { Checkbox } from '../../components/ui/Checkbox';
import { DirectionView } from '../../components/ui/DirectionView';
import { usePackItem } from '../../hooks/useCountryPack';
import type { ScreenProps } from '../../navigation/types';

export function ScamDetailScreen({ route }: ScreenProps<'ScamDetail'>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('safety.title')} query={usePackItem('scamArticles', route.params)}>
      {({ item: article }) => (
        <DetailLayout {...ITEM_APPEARANCES.scam} title={article.title}>
          <ArticleIntro {...article} />
          <ArticleBody
            openingTitle={t('safety.redFlags')}
            tone="danger"
            blocks={toListBlocks(article.redFlags)}
          />
          <SectionCard title={t('safety.whatToDo')} tone="success">
            {article.steps.map((step) => (
              <ChecklistStep key={step} text={step} />
            ))}
          </SectionCard>
          <ArticleBody openingTitle={t('safety.howItWorks')} blocks={parseMarkdown(article.body)} />
          <SourcesSection sources={article.sources} />
        </DetailLayout>
      )}
    </QueryScreen>
  );
}

/** The tick is not stored, so the device keeps no record that someone was scammed. */
function ChecklistStep({ text }: { text: string }): ReactNode {
  const [isChecked, setIsChecked] = useState(false);
  return (
    <DirectionView direction={getTextDirection(text)}>
      <Checkbox label={text} isChecked={isChecked} onChange={setIsChecked} />
    </DirectionView>
  );
}
