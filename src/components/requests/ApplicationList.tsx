import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Application } from '../../../models/applications';
import { isolateLeftToRight } from '../../../models/text';
import { useMemberId } from '../../hooks/useSession';
import {
  type RequestFilter,
  useApplicationsInfiniteQuery,
  useChangeApplicationMutation,
} from '../../store/requestApi';
import { PagedList } from '../lists/PagedList';
import { useLayoutDirection } from '../ui/DirectionView';
import { IconLine } from '../ui/IconLine';

import { type RequestActions, RequestCard } from './RequestCard';

export function ApplicationList({ side, status }: Omit<RequestFilter, 'memberId'>): ReactNode {
  const { t } = useTranslation();
  const layoutDirection = useLayoutDirection();
  const [changeApplication] = useChangeApplicationMutation();

  function getActions({ id, status: currentStatus }: Application): RequestActions {
    if (currentStatus !== 'pending') return {};
    if (side === 'sent') return { withdraw: () => changeApplication({ id, status: 'withdrawn' }).unwrap() };
    return {
      accept: () => changeApplication({ id, status: 'accepted' }).unwrap(),
      decline: () => changeApplication({ id, status: 'declined' }).unwrap(),
    };
  }

  return (
    <PagedList
      query={useApplicationsInfiniteQuery({ memberId: useMemberId(), side, status })}
      empty={{
        icon: 'assignment',
        title: t('requests.emptyTitle'),
        hint: t(`applications.emptyHint.${side}`),
      }}
      renderItem={(application) => (
        <RequestCard
          title={application.title}
          status={application.status}
          otherMemberId={side === 'sent' ? application.ownerId : application.applicantId}
          createdAt={application.createdAt}
          note={application.note}
          hasTie={application.status === 'pending' || application.status === 'accepted'}
          reportTarget={
            side === 'received' ? { targetType: 'application', targetId: application.id } : undefined
          }
          actions={getActions(application)}
        >
          <IconLine icon="call" text={isolateLeftToRight(application.phone, layoutDirection)} />
        </RequestCard>
      )}
    />
  );
}
