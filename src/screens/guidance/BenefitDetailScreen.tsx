import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { parseMarkdown, toListBlocks } from '../../../models/markdown';
import { ITEM_APPEARANCES } from '../../components/guidance/appearances';
import { ArticleBody } from '../../components/guidance/ArticleBody';
import { ArticleIntro } from '../../components/guidance/ArticleIntro';
import { SaveButton } from '../../components/guidance/SaveButton';
import { SourcesSection } from '../../components/guidance/SourcesSection';
import { DetailLayout } from '../../components/layout/DetailLayout';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Notice } from '../../components/ui/Notice';
import { usePackItem } from '../../hooks/useCountryPack';
import type { ScreenProps } from '../../navigation/types';

export function BenefitDetailScreen({ route }: ScreenProps<'BenefitDetail'>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('benefits.title')} query={usePackItem('benefits', route.params)}>
      {({ item: benefit }) => (
        <DetailLayout
          {...ITEM_APPEARANCES.benefit}
          title={benefit.title}
          footer={<SaveButton item={{ ...benefit, itemType: 'benefit', itemId: benefit.id }} />}
        >
          <ArticleIntro {...benefit} />
          {benefit.visaWarning && (
            <Notice
              tone="warning"
              icon="warning-amber"
              title={t('benefits.visaWarning')}
              text={benefit.visaWarning}
            />
          )}
          <ArticleBody openingTitle={t('benefits.eligibility')} blocks={toListBlocks(benefit.eligibility)} />
          <ArticleBody openingTitle={t('benefits.howToApply')} blocks={parseMarkdown(benefit.howToApply)} />
          <SourcesSection sources={benefit.sources} />
        </DetailLayout>
      )}
    </QueryScreen>
  );
}
