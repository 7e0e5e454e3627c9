import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getToday } from '../../../models/dates';
import type { Move } from '../../../models/journey';
import { getNextItems, getProgress, type Plan } from '../../../models/plan';
import { JourneyProgress } from '../journey/JourneyProgress';
import { MoveSummary } from '../journey/MoveSummary';
import { PlanItemRows } from '../journey/PlanItemRows';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';

interface NextStepsProps {
  countryCode: string;
  plan: Plan;
  move: Move;
}

export function NextSteps({ countryCode, plan, move }: NextStepsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = getNextItems(plan, move, getToday());
  return (
    <>
      <Column gap="none">
        <AppText role="heading" variant="headline">
          {t('home.nextSteps')}
        </AppText>
        <MoveSummary countryCode={countryCode} move={move} />
      </Column>
      <Card testID="next-steps">
        <JourneyProgress progress={getProgress(plan, move)} />
        <PlanItemRows countryCode={countryCode} items={items} />
        {items.length === 0 && <Notice tone="success" icon="celebration" text={t('journey.allDone')} />}
        <Button
          label={t('home.openPlan')}
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('Main', { screen: 'Journey' })}
        />
      </Card>
    </>
  );
}
