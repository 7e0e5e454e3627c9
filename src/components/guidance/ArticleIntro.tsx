import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isReviewOverdue } from '../../../models/articles';
import { getToday } from '../../../models/dates';
import type { CalendarDate } from '../../../models/primitives';
import { useFormatter } from '../../hooks/useLanguage';
import { ContentText } from '../ui/AppText';
import { IconLine } from '../ui/IconLine';
import { Notice } from '../ui/Notice';

interface ArticleIntroProps {
  summary: string;
  appliesTo?: string | null;
  lastReviewedAt: CalendarDate | null;
}

export function ArticleIntro({ summary, appliesTo, lastReviewedAt }: ArticleIntroProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <>
      <ContentText color="secondary">{summary}</ContentText>
      {lastReviewedAt && (
        <IconLine
          icon="event-available"
          text={t('articles.lastReviewed', { date: formatDate(lastReviewedAt) })}
        />
      )}
      {lastReviewedAt && isReviewOverdue(lastReviewedAt, getToday()) && (
        <Notice tone="warning" icon="history" text={t('articles.reviewOverdue')} />
      )}
      {appliesTo ? <Notice icon="groups" title={t('articles.appliesTo')} text={appliesTo} /> : null}
    </>
  );
}
