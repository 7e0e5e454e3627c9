import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ArticleMatch } from '../../../models/search/SearchIndex';
import { ContentText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';

import { ITEM_APPEARANCES, TOPIC_APPEARANCES } from './appearances';

const DETAIL_ROUTES = { guide: 'GuideDetail', benefit: 'BenefitDetail', scam: 'ScamDetail' } as const;

interface ArticleCardProps extends ArticleMatch {
  countryCode: string;
  testID?: string;
  children?: ReactNode;
}

export function ArticleCard({ kind, article, countryCode, testID, children }: ArticleCardProps): ReactNode {
  const navigation = useNavigation();
  const appearance = 'topic' in article ? TOPIC_APPEARANCES[article.topic] : ITEM_APPEARANCES[kind];
  return (
    <Card
      testID={testID}
      onPress={() => navigation.navigate(DETAIL_ROUTES[kind], { countryCode, id: article.id })}
    >
      <Row gap="md" isTopAligned>
        <IconCircle {...appearance} />
        <Column gap="xs" isFlexible>
          <ContentText variant="subtitle">{article.title}</ContentText>
          <ContentText variant="detail" color="secondary">
            {article.summary}
          </ContentText>
          {children}
        </Column>
      </Row>
    </Card>
  );
}
