import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CountryPack, Guide } from '../../../models/content';
import { usePlan } from '../../hooks/usePlan';
import { AskMentorRow } from '../mentors/AskMentorRow';
import { SectionCard } from '../ui/Card';
import { LinkRow } from '../ui/LinkRow';

import { TOPIC_APPEARANCES } from './appearances';

/** Where a reader can go from a guide: its steps in their plan, related guides, and a mentor. */
export function GuideLinks({ guide, pack }: { guide: Guide; pack: CountryPack }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { countryCode } = guide;
  const planItems = usePlan(pack).plan.stepItems.filter(({ step }) => step?.guide === guide.id);
  const relatedGuides = pack.guides.filter(({ id }) => guide.related.includes(id));
  return (
    <>
      {planItems.length > 0 && (
        <SectionCard title={t('guides.inYourPlan')}>
          {planItems.map(({ id, title, isDone }) => (
            <LinkRow
              key={id}
              icon={isDone ? 'check' : 'route'}
              tone={isDone ? 'success' : 'primary'}
              isContent
              title={title}
              onPress={() => navigation.navigate('JourneyStep', { countryCode, id })}
            />
          ))}
        </SectionCard>
      )}
      <SectionCard title={t('guides.related')}>
        {relatedGuides.map(({ id, title, topic }) => (
          <LinkRow
            key={id}
            {...TOPIC_APPEARANCES[topic]}
            isContent
            title={title}
            onPress={() => navigation.dispatch(StackActions.push('GuideDetail', { countryCode, id }))}
          />
        ))}
        <AskMentorRow topic={guide.topic} />
      </SectionCard>
    </>
  );
}
