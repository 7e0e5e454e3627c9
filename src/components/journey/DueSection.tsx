import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DueRule } from '../../../models/content';
import type { Move } from '../../../models/journey';
import { useFormatter } from '../../hooks/useLanguage';
import { SourceRow } from '../guidance/SourceRow';
import { ContentText } from '../ui/AppText';
import { SectionCard } from '../ui/Card';
import { LinkRow } from '../ui/LinkRow';

interface DueSectionProps {
  countryCode: string;
  due: DueRule;
  move: Move;
}

export function DueSection({ countryCode, due, move }: DueSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const anchorDate = move[due.anchor];
  return (
    <SectionCard
      title={t(due.legal ? 'journey.lawSays' : 'journey.advice')}
      tone={due.legal ? 'danger' : 'primary'}
    >
      <ContentText>{due.rule}</ContentText>
      <LinkRow
        icon="edit-calendar"
        title={t(`move.dates.${due.anchor}`)}
        detail={anchorDate ? formatDate(anchorDate) : t('journey.askForDate')}
        onPress={() => navigation.navigate('MoveForm', { countryCode })}
      />
      {due.source && <SourceRow source={due.source} />}
    </SectionCard>
  );
}
