import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type CountryPack, PHASES } from '../../../models/content';
import { getProgress } from '../../../models/plan';
import { JourneyProgress } from '../../components/journey/JourneyProgress';
import { MoveSummary } from '../../components/journey/MoveSummary';
import { PlanItemRows } from '../../components/journey/PlanItemRows';
import { Screen } from '../../components/layout/Screen';
import { QueryContent } from '../../components/layout/ScrollContent';
import { AppText, ContentText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card, SectionCard } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { SplitRow } from '../../components/ui/Stack';
import { useSelectedPack } from '../../hooks/useCountryPack';
import { useMemberAction } from '../../hooks/useMemberAction';
import { usePlan } from '../../hooks/usePlan';
import { useSignInGate } from '../../hooks/useSignInGate';
import { setItemDismissed, updateMove } from '../../store/journeyThunks';

export function JourneyScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requireMember } = useSignInGate();
  const addItem = (): void => requireMember('journey', () => navigation.navigate('JourneyItemForm'));
  return (
    <Screen
      isTab
      title={t('tabs.Journey')}
      headerActions={
        <Button label={t('journey.addItem')} icon="add" variant="tonal" isCompact onPress={addItem} />
      }
    >
      <QueryContent query={useSelectedPack()}>{(pack) => <JourneyPlan pack={pack} />}</QueryContent>
    </Screen>
  );
}

function JourneyPlan({ pack }: { pack: CountryPack }): ReactNode {
  const { t } = useTranslation();
  const runAsMember = useMemberAction('journey');
  const { plan, move } = usePlan(pack);
  const navigation = useNavigation();
  const countryCode = pack.country.code;
  const hasUndatedLegalStep = plan.stepItems.some(
    ({ step, isDone, dueDate }) => step?.due?.legal && !isDone && !dueDate,
  );
  const phases = PHASES.map((phase) => ({
    phase,
    items: plan.stepItems.filter(({ step }) => step?.phase === phase),
  })).filter(({ items }) => items.length > 0);
  return (
    <>
      <Card>
        <JourneyProgress progress={getProgress(plan, move)} />
        <MoveSummary countryCode={countryCode} move={move} />
        {!move.isChecklistStarted && (
          <>
            <AppText color="secondary">{t('journey.starterHint')}</AppText>
            <Button
              label={t('journey.addStarter')}
              onPress={() => runAsMember(updateMove(countryCode, { isChecklistStarted: true }))}
            />
          </>
        )}
      </Card>
      {hasUndatedLegalStep && (
        <Notice
          tone="warning"
          icon="gavel"
          text={t('journey.datesMissing')}
          action={{
            label: t('journey.addDates'),
            onPress: () => navigation.navigate('MoveForm', { countryCode }),
          }}
        />
      )}
      {plan.ownItems.length > 0 && (
        <SectionCard title={t('journey.ownItems')} tone="teal">
          <PlanItemRows countryCode={countryCode} items={plan.ownItems} />
        </SectionCard>
      )}
      {!move.isChecklistStarted && <SectionHeading>{t('journey.preview')}</SectionHeading>}
      {phases.map(({ phase, items }) => (
        <SectionCard key={phase} title={t(`journey.phases.${phase}`)}>
          <PlanItemRows countryCode={countryCode} items={items} />
        </SectionCard>
      ))}
      {plan.dismissedItems.length > 0 && (
        <SectionCard title={t('journey.dismissedItems')} tone="neutral">
          {plan.dismissedItems.map((item) => (
            <SplitRow key={item.id}>
              <ContentText color="secondary">{item.title}</ContentText>

              <Button
                label={t('journey.restore')}
                variant="text"
                isCompact
                onPress={() => runAsMember(setItemDismissed(countryCode, item, false))}
              />
            </SplitRow>
          ))}
        </SectionCard>
      )}
    </>
  );
}
