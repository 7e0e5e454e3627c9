import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isJobOpen, type Job } from '../../../models/jobs';
import { useFormatter } from '../../hooks/useLanguage';
import { IconLine } from '../ui/IconLine';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';

import { ListingStatusPill } from './ListingStatusPill';

export function JobFacts({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <Column>
      <Column gap="xs">
        <IconLine icon="business" text={job.employer} />
        <IconLine icon="place" text={job.city} />
        <IconLine icon="event" text={t('jobs.closesOn', { date: formatDate(job.closesAt) })} />
      </Column>
      <Row isWrapping gap="xs">
        <Pill label={t(`jobs.types.${job.type}`)} />
        <ListingStatusPill status={job.status} isOpen={isJobOpen(job)} />
      </Row>
    </Column>
  );
}
