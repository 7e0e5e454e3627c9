import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MentorRequest } from '../../../models/mentors';
import { useIsBlocked } from '../../hooks/useIsBlocked';
import { useOpenConversation } from '../../hooks/useOpenConversation';
import { useMemberId } from '../../hooks/useSession';
import { useChangeMentorRequestMutation, useMentorRequestsInfiniteQuery } from '../../store/mentorApi';
import { PagedList } from '../lists/PagedList';
import { type RequestActions, RequestCard } from '../requests/RequestCard';

export function MentorRequestList({ side }: { side: 'sent' | 'received' }): ReactNode {
  const { t } = useTranslation();
  const isBlocked = useIsBlocked();
  const [changeRequest] = useChangeMentorRequestMutation();
  const { openConversation } = useOpenConversation();
  const getOtherMemberId = (request: MentorRequest): string =>
    side === 'sent' ? request.mentorId : request.fromId;

  function getActions({ id, status, fromId }: MentorRequest): RequestActions {
    const withdraw = (): Promise<void> => changeRequest({ id, status: 'withdrawn' }).unwrap();
    if (side === 'sent') return status === 'pending' || status === 'accepted' ? { withdraw } : {};
    if (status !== 'pending') return {};
    return {
      accept: () =>
        changeRequest({ id, status: 'accepted' })
          .unwrap()
          .then(() => openConversation(fromId)),
      decline: () => changeRequest({ id, status: 'declined' }).unwrap(),
    };
  }

  return (
    <PagedList
      query={useMentorRequestsInfiniteQuery({ memberId: useMemberId(), side })}
      isHidden={(request) => isBlocked(getOtherMemberId(request))}
      empty={{ icon: 'inbox', title: t('requests.emptyTitle'), hint: t(`mentors.emptyRequests.${side}`) }}
      renderItem={(request) => (
        <RequestCard
          title={t('inbox.reasons.mentor')}
          status={request.status}
          otherMemberId={getOtherMemberId(request)}
          createdAt={request.createdAt}
          note={request.message}
          hasTie={request.status === 'accepted'}
          reportTarget={
            side === 'received' ? { targetType: 'mentorRequest', targetId: request.id } : undefined
          }
          actions={getActions(request)}
        />
      )}
    />
  );
}
