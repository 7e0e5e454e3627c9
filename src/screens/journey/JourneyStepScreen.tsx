import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CountryPack, JourneyStep } from '../../../models/content';
import { toListBlocks } from '../../../models/markdown';
import { findStepItem } from '../../../models/plan';
import { TOPIC_APPEARANCES } from '../../components/guidance/appearances';
import { ArticleBody } from '../../components/guidance/ArticleBody';
import { ArticleIntro } from '../../components/guidance/ArticleIntro';
import { DuePills } from '../../components/journey/DuePills';
import { DueSection } from '../../components/journey/DueSection';
import { DetailLayout } from '../../components/layout/DetailLayout';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { AskMentorRow } from '../../components/mentors/AskMentorRow';
import { Button } from '../../components/ui/Button';
import { SectionCard } from '../../components/ui/Card';
import { LinkRow } from '../../components/ui/LinkRow';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Stack';
import { usePackItem } from '../../hooks/useCountryPack';
import { useFeedback } from '../../hooks/useFeedback';
import { useMemberAction } from '../../hooks/useMemberAction';
import { usePlan } from '../../hooks/usePlan';
import type { ScreenProps } from '../../navigation/types';
import { setItemDismissed, setItemDone } from '../../store/journeyThunks';

export function JourneyStepScreen({ route }: ScreenProps<'JourneyStep'>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('tabs.Journey')} query={usePackItem('journeySteps', route.params)}>
      {({ item, pack }) => <StepDetail step={item} pack={pack} />}
    </QueryScreen>
  );
}

function StepDetail({ step, pack }: { step: JourneyStep; pack: CountryPack }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const runAsMember = useMemberAction('journey');
  const { plan, move } = usePlan(pack);
  const { countryCode } = step;
  const item = findStepItem(plan, step);
  const guide = pack.guides.find(({ id }) => id === step.guide);

  function dismissStep(): void {
    const undoAction = {
      label: t('common.undo'),
      onPress: () => runAsMember(setItemDismissed(countryCode, item, false)),
    };
    runAsMember(async (dispatch) => {
      await dispatch(setItemDismissed(countryCode, item, true));
      showToast(t('journey.dismissed'), undoAction);
      navigation.goBack();
    });
  }

  return (
    <DetailLayout
      {...TOPIC_APPEARANCES[guide?.topic ?? 'arrival']}
      title={step.title}
      footer={
        <Row isWrapping>
          <Button label={t('journey.notForMe')} variant="text" onPress={dismissStep} />
          <Button
            label={t(item.isDone ? 'journey.markNotDone' : 'journey.markDone')}
            variant={item.isDone ? 'tonal' : 'primary'}
            isGrowing
            onPress={() => runAsMember(setItemDone(countryCode, item, !item.isDone))}
          />
        </Row>
      }
    >
      <DuePills item={item} />
      <ArticleIntro summary={step.description} appliesTo={step.appliesTo} lastReviewedAt={null} />
      {step.due && <DueSection countryCode={countryCode} due={step.due} move={move} />}
      {item.waitingFor.length > 0 && (
        <SectionCard title={t('journey.doFirst')} tone="warning">
          {item.waitingFor.map(({ id, title }) => (
            <LinkRow
              key={id}
              icon="hourglass-empty"
              tone="warning"
              isContent
              title={title}
              onPress={() => navigation.dispatch(StackActions.push('JourneyStep', { countryCode, id }))}
            />
          ))}
        </SectionCard>
      )}
      <ArticleBody openingTitle={t('journey.documents')} blocks={toListBlocks(step.documents)} />
      {guide && (
        <SectionCard title={t('journey.help')}>
          <LinkRow
            icon="menu-book"
            title={t('journey.readGuide')}
            detail={guide.title}
            onPress={() => navigation.navigate('GuideDetail', { countryCode, id: guide.id })}
          />
          <AskMentorRow topic={guide.topic} />
        </SectionCard>
      )}
      <Notice tone="neutral" text={t('articles.disclaimer')} />
    </DetailLayout>
  );
}
