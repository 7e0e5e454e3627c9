import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isJobOpen } from '../../../models/jobs';
import { Screen } from '../../components/layout/Screen';
import { JobCard } from '../../components/listings/JobCard';
import { PagedList } from '../../components/lists/PagedList';
import { Button } from '../../components/ui/Button';
import { IconLine } from '../../components/ui/IconLine';
import { useIsBlocked } from '../../hooks/useIsBlocked';
import { useCountryCode } from '../../hooks/useSession';
import { useSignInGate } from '../../hooks/useSignInGate';
import type { ScreenProps } from '../../navigation/types';
import { useJobsInfiniteQuery } from '../../store/listingApi';

export function JobsScreen({ navigation }: ScreenProps<'Jobs'>): ReactNode {
  const { t } = useTranslation();
  const { requireMember } = useSignInGate();
  const isBlocked = useIsBlocked();
  const postJob = (): void => requireMember('post', () => navigation.navigate('JobForm'));
  return (
    <Screen
      title={t('jobs.title')}
      headerActions={<Button label={t('jobs.post')} icon="add" variant="tonal" isCompact onPress={postJob} />}
    >
      <PagedList
        query={useJobsInfiniteQuery(useCountryCode())}
        isHidden={(job) => isBlocked(job.ownerId) || !isJobOpen(job)}
        header={<IconLine icon="info-outline" text={t('listings.unchecked')} />}
        empty={{ icon: 'work', title: t('jobs.emptyTitle'), hint: t('listings.emptyHint') }}
        renderItem={(job) => <JobCard job={job} />}
      />
    </Screen>
  );
}
