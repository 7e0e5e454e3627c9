import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { rankGuides } from '../../../models/articles';
import type { CountryPack } from '../../../models/content';
import { getProgress } from '../../../models/plan';
import { useMemberCollection } from '../../hooks/useMemberCollection';
import { usePlan } from '../../hooks/usePlan';
import { useOptionalMemberId } from '../../hooks/useSession';
import { ArticleCard } from '../guidance/ArticleCard';
import { JourneyProgress } from '../journey/JourneyProgress';
import { preloadScreens } from '../layout/preloadScreens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SectionHeading } from '../ui/SectionHeading';

import { FeatureTiles } from './FeatureTiles';
import { MovePrompt } from './MovePrompt';
import { NextSteps } from './NextSteps';

const FEATURED_GUIDE_COUNT = 3;

export function HomeOverview({ pack }: { pack: CountryPack }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plan, move } = usePlan(pack);
  const isMoveLoading = useMemberCollection('moves').isLoading;
  const isMember = useOptionalMemberId() !== null;
  const countryCode = pack.country.code;
  const hasMovers = move.movers.length > 0;
  const hasPlan = move.isPromptDismissed || move.isChecklistStarted || plan.ownItems.length > 0;
  useEffect(preloadScreens, []);

  const featuredGuides = (
    <>
      <SectionHeading>{t(hasMovers ? 'home.guidesForYou' : 'home.essentialGuides')}</SectionHeading>
      {rankGuides(pack, move.movers)
        .slice(0, FEATURED_GUIDE_COUNT)
        .map((guide) => (
          <ArticleCard
            key={guide.id}
            testID="featured-guide"
            kind="guide"
            article={guide}
            countryCode={countryCode}
          />
        ))}
    </>
  );

  return (
    <>
      {!move.isPromptDismissed && !isMoveLoading && <MovePrompt countryCode={countryCode} />}
      {hasPlan && <NextSteps countryCode={countryCode} plan={plan} move={move} />}
      {!hasPlan && isMember && (
        <Card>
          <JourneyProgress progress={getProgress(plan, move)} />
        </Card>
      )}
      <Button
        label={t('safety.numbers.emergency')}
        icon="call"
        variant="danger"
        onPress={() => navigation.navigate('Safety')}
      />
      {hasMovers && featuredGuides}
      <SectionHeading>{t('home.explore')}</SectionHeading>
      <FeatureTiles />
      {!hasMovers && featuredGuides}
      <AppText variant="detail" color="secondary" isCentered>
        {t('about.independenceShort')}
      </AppText>
    </>
  );
}
