import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsBlocked } from '../../hooks/useIsBlocked';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useMemberId } from '../../hooks/useSession';
import { useMentorRequestsInfiniteQuery } from '../../store/mentorApi';
import { listPagedItems } from '../lists/PagedList';
import { Button } from '../ui/Button';

/** There are no push notifications, so the inbox is where a mentor learns that someone is waiting. */
export function PendingMentorRequests(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBlocked = useIsBlocked();
  const query = useMentorRequestsInfiniteQuery({ memberId: useMemberId(), side: 'received' });
  useRefetchOnReturn(query.refetch);
  const count = listPagedItems(query).filter(
    ({ status, fromId }) => status === 'pending' && !isBlocked(fromId),
  ).length;
  if (count === 0) return null;
  return (
    <Button
      label={t('mentors.waitingRequests', { total: count })}
      icon="diversity-3"
      variant="tonal"
      isCompact
      onPress={() => navigation.navigate('Mentors', { tab: 'received' })}
    />
  );
}
