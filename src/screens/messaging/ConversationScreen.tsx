import { type ReactElement, type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findFirstUnread } from '../../../models/messageHistory';
import type { InboxEntry } from '../../../models/messaging';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { ChatContext } from '../../components/messaging/ChatContext';
import { ChatFooter } from '../../components/messaging/ChatFooter';
import { ChatHeader } from '../../components/messaging/ChatHeader';
import { ChatIntro } from '../../components/messaging/ChatIntro';
import { MessageList, type MessageListHandle } from '../../components/messaging/MessageList';
import { useEntryLabels } from '../../components/messaging/useEntryLabels';
import { QueryPlaceholder } from '../../components/states/QueryView';
import { Button } from '../../components/ui/Button';
import { useInboxEntry } from '../../hooks/useInboxEntry';
import { useMessages } from '../../hooks/useMessages';
import { useReadMarker } from '../../hooks/useReadMarker';
import { useMemberId } from '../../hooks/useSession';
import { useIsOtherTyping } from '../../hooks/useTyping';
import type { ScreenProps } from '../../navigation/types';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('tabs.Inbox')} query={useInboxEntry(route.params.id)}>
      {(entry) => <Conversation key={entry.id} entry={entry} />}
    </QueryScreen>
  );
}

function Conversation({ entry }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const memberId = useMemberId();
  const listRef = useRef<MessageListHandle>(null);
  const [replyToId, setReplyToId] = useState<string>();
  const { query, messages, hasOlder, isLoadingOlder, loadOlder } = useMessages(entry);
  const newestIncomingId = messages.find(({ senderId }) => senderId !== memberId)?.id;
  const isTyping = useIsOtherTyping(entry.id, entry.otherMember?.id, newestIncomingId);
  useReadMarker(entry, messages);

  // The divider stays where it was at opening, although the marker moves on at once.
  const [entryAtOpening] = useState(entry);
  const firstUnread =
    entryAtOpening.unreadCount > 0
      ? findFirstUnread(messages, memberId, entryAtOpening.readThrough)
      : undefined;

  const otherMemberName = useEntryLabels(entry).otherMember.displayName;
  const chat = useMemo(
    () => ({
      conversationId: entry.id,
      otherMemberName,
      startReply: entry.isOpen ? setReplyToId : undefined,
    }),
    [entry.id, entry.isOpen, otherMemberName],
  );

  function renderTopContent(): ReactElement {
    if (!query.currentData) return <QueryPlaceholder query={query} />;
    if (!hasOlder) return <ChatIntro entry={entry} />;
    return (
      <Button
        label={t('chat.earlierMessages')}
        variant="text"
        isCompact
        isLoading={isLoadingOlder}
        onPress={loadOlder}
      />
    );
  }

  const cancelReply = useCallback(() => setReplyToId(undefined), []);
  const handleQueued = useCallback(() => {
    cancelReply();
    listRef.current?.scrollToLatest();
  }, [cancelReply]);

  return (
    <ChatContext value={chat}>
      <ChatHeader entry={entry} isTyping={isTyping} />
      <MessageList
        ref={listRef}
        messages={messages}
        firstUnreadId={firstUnread?.id}
        topContent={renderTopContent()}
        onTopReached={hasOlder && !isLoadingOlder ? loadOlder : undefined}
        footer={
          <ChatFooter
            entry={entry}
            replyTarget={messages.find(({ id }) => id === replyToId)}
            onCancelReply={cancelReply}
            onQueued={handleQueued}
          />
        }
      />
    </ChatContext>
  );
}
