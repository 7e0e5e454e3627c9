import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PostText } from '../../components/community/PostText';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { MemberLine } from '../../components/members/MemberLine';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconLine } from '../../components/ui/IconLine';
import { LinkRow } from '../../components/ui/LinkRow';
import { useIsBlocked } from '../../hooks/useIsBlocked';
import { useFormatter } from '../../hooks/useLanguage';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useCountryCode } from '../../hooks/useSession';
import { useThreadsInfiniteQuery } from '../../store/communityApi';

export function CommunityScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestamp } = useFormatter();
  const isBlocked = useIsBlocked();
  const query = useThreadsInfiniteQuery(useCountryCode());
  useRefetchOnReturn(query.refetch);
  return (
    <Screen
      isTab
      title={t('tabs.Community')}
      headerActions={
        <Button
          label={t('threads.new')}
          icon="add"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('ThreadForm')}
        />
      }
    >
      <PagedList
        query={query}
        isHidden={(thread) => isBlocked(thread.authorId)}
        header={
          <Card>
            <LinkRow
              icon="diversity-3"
              title={t('mentors.title')}
              detail={t('mentors.tagline')}
              onPress={() => navigation.navigate('Mentors')}
            />
          </Card>
        }
        empty={{ icon: 'forum', title: t('threads.emptyTitle'), hint: t('threads.emptyHint') }}
        renderItem={(thread) => (
          <Card testID="thread-card" onPress={() => navigation.navigate('Thread', { id: thread.id })}>
            <MemberLine memberId={thread.authorId} detail={formatTimestamp(thread.createdAt)} />
            <PostText post={thread} maxBodyLines={2} />
            <IconLine
              icon="chat-bubble-outline"
              color="primary"
              text={t('threads.replyCount', { count: thread.replyCount })}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
