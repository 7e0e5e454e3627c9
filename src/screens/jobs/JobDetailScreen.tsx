import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isJobOpen } from '../../../models/jobs';
import { ITEM_APPEARANCES } from '../../components/guidance/appearances';
import { DetailLayout } from '../../components/layout/DetailLayout';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { JobFacts } from '../../components/listings/JobFacts';
import { ListingActions } from '../../components/listings/ListingActions';
import { ListingOwner } from '../../components/listings/ListingOwner';
import { LinkedText } from '../../components/members/LinkedText';
import { StaleNotice } from '../../components/states/StaleNotice';
import { SectionCard } from '../../components/ui/Card';
import type { ScreenProps } from '../../navigation/types';
import { useJobQuery } from '../../store/listingApi';

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useJobQuery(route.params.id);
  return (
    <QueryScreen title={t('jobs.title')} query={query}>
      {(job) => (
        <DetailLayout
          {...ITEM_APPEARANCES.job}
          title={job.title}
          footer={<ListingActions type="job" listing={job} isOpen={isJobOpen(job)} />}
        >
          <StaleNotice error={query.error} />
          <JobFacts job={job} />
          <SectionCard title={t('jobs.description')}>
            <LinkedText text={job.description} />
          </SectionCard>
          <ListingOwner type="job" listing={job} />
        </DetailLayout>
      )}
    </QueryScreen>
  );
}
