import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { JobCard } from '../../components/listings/JobCard';
import { StayCard } from '../../components/listings/StayCard';
import { PagedList } from '../../components/lists/PagedList';
import { ApplicationList } from '../../components/requests/ApplicationList';
import { BookingList } from '../../components/requests/BookingList';
import { Button } from '../../components/ui/Button';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { Row } from '../../components/ui/Stack';
import { useMemberId } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { useOwnJobsInfiniteQuery, useOwnStaysInfiniteQuery } from '../../store/listingApi';

const TABS = ['jobs', 'stays', 'applications', 'bookings'] as const;

export function MyListingsScreen({ navigation }: ScreenProps<'MyListings'>): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('jobs');
  const options = TABS.map((value) => ({ value, label: t(`${value}.title`) }));
  return (
    <Screen
      title={t('listings.mine')}
      headerContent={<SegmentedTabs options={options} value={tab} onChange={setTab} />}
      footer={
        <Row isWrapping>
          <Button
            label={t('jobs.post')}
            icon="add"
            variant="tonal"
            isGrowing
            onPress={() => navigation.navigate('JobForm')}
          />
          <Button
            label={t('stays.post')}
            icon="add"
            variant="tonal"
            isGrowing
            onPress={() => navigation.navigate('StayForm')}
          />
        </Row>
      }
    >
      {tab === 'jobs' && <OwnJobs />}
      {tab === 'stays' && <OwnStays />}
      {tab === 'applications' && <ApplicationList side="received" />}
      {tab === 'bookings' && <BookingList side="received" />}
    </Screen>
  );
}

function OwnJobs(): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useOwnJobsInfiniteQuery(useMemberId())}
      empty={{ icon: 'work', title: t('jobs.emptyTitle'), hint: t('listings.ownEmptyHint') }}
      renderItem={(job) => <JobCard job={job} />}
    />
  );
}

function OwnStays(): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useOwnStaysInfiniteQuery(useMemberId())}
      empty={{ icon: 'bed', title: t('stays.emptyTitle'), hint: t('listings.ownEmptyHint') }}
      renderItem={(stay) => <StayCard stay={stay} />}
    />
  );
}
