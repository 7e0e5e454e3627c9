import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Thread } from '../../../models/community';
import { PostHeader } from '../../components/community/PostHeader';
import { PostText } from '../../components/community/PostText';
import { ReplyCard } from '../../components/community/ReplyCard';
import { ReplyComposer } from '../../components/community/ReplyComposer';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ItemList } from '../../components/lists/ItemList';
import { listPagedItems } from '../../components/lists/PagedList';
import { MessageButton } from '../../components/messaging/MessageButton';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { useIsBlocked } from '../../hooks/useIsBlocked';
import { useMemberId } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { useRepliesInfiniteQuery, useThreadQuery } from '../../store/communityApi';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  const { t } = useTranslation();
  const isBlocked = useIsBlocked();
  const query = useThreadQuery(route.params.id);
  const currentData = query.currentData && isBlocked(query.currentData.authorId) ? null : query.currentData;
  return (
    <QueryScreen title={t('threads.title')} query={{ ...query, currentData }}>
      {(thread) => <ThreadDetail thread={thread} />}
    </QueryScreen>
  );
}

function ThreadDetail({ thread }: { thread: Thread }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const memberId = useMemberId();
  const isBlocked = useIsBlocked();
  const query = useRepliesInfiniteQuery(thread.id);
  const [sentReplyCount, setSentReplyCount] = useState(0);
  // Pages run from the newest reply back, and are shown in the order they were written.
  const replies = listPagedItems(query)
    .filter((reply) => !isBlocked(reply.authorId))
    .reverse();
  const hasReplied = replies.some((reply) => reply.authorId === memberId);

  return (
    <Screen
      title={t('threads.title')}
      footer={
        <ReplyComposer
          key={sentReplyCount}
          threadId={thread.id}
          onSaved={() => setSentReplyCount(sentReplyCount + 1)}
        />
      }
    >
      <ItemList
        query={query}
        items={replies}
        header={
          <>
            <Card>
              <PostHeader
                collection="threads"
                post={thread}
                onEdit={() => navigation.navigate('ThreadForm', { id: thread.id })}
                onDeleted={navigation.goBack}
              />
              <PostText post={thread} />
              {hasReplied && <MessageButton otherMemberId={thread.authorId} />}
            </Card>
            {query.hasNextPage && (
              <Button
                label={t('threads.earlierReplies')}
                variant="text"
                isCompact
                isLoading={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            )}
          </>
        }
        empty={{ icon: 'forum', title: t('threads.noRepliesTitle'), hint: t('threads.noRepliesHint') }}
        renderItem={(reply) => <ReplyCard reply={reply} canMessageAuthor={thread.authorId === memberId} />}
      />
    </Screen>
  );
}
