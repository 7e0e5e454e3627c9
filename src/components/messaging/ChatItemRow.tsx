import { type ComponentProps, memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type IMessage, Message as GiftedMessage } from 'react-native-gifted-chat';
import { shallowEqual } from 'react-redux';

import type { DisplayedMessage } from '../../../models/messaging';
import { useMemberId } from '../../hooks/useSession';
import { SPACING } from '../../theme/tokens';
import { IconCircle } from '../ui/Icon';

import { useChat } from './ChatContext';
import { ChatDivider } from './ChatDivider';
import { MessageRow } from './MessageRow';

export type ChatItem = IMessage & ComponentProps<typeof MessageRow> & { isFirstUnread: boolean };

export function toChatItems(messages: DisplayedMessage[], firstUnreadId?: string): ChatItem[] {
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  return messages.map((message) => ({
    _id: message.id,
    text: message.text,
    createdAt: message.sentAt,
    user: { _id: message.senderId },
    message,
    quotedMessage: messagesById.get(message.replyToId ?? ''),
    isFirstUnread: message.id === firstUnreadId,
  }));
}

function UnmemoizedChatItemRow({ item }: { item: ChatItem }): ReactNode {
  const { t } = useTranslation();
  const { startReply } = useChat();
  return (
    <>
      {item.isFirstUnread && <ChatDivider tone="primary" label={t('chat.unreadDivider')} />}
      <GiftedMessage
        currentMessage={item}
        user={{ _id: useMemberId() }}
        // The row spans the list and aligns its own bubble.
        position="left"
        containerStyle={{ left: styles.row }}
        // Only null removes the avatar's margin too. The list's own props document it, and this type omits it.
        renderAvatar={null as never}
        renderBubble={() => <MessageRow message={item.message} quotedMessage={item.quotedMessage} />}
        swipeToReply={{
          isEnabled: startReply !== undefined,
          direction: 'left',
          onSwipe: () => startReply?.(item.message.id),
          renderAction: () => <IconCircle icon="reply" tone="primary" />,
        }}
      />
    </>
  );
}

/** Gifted Chat renders every row again on any change, and each snapshot makes new objects, so rows compare by value. */
export const ChatItemRow = memo(
  UnmemoizedChatItemRow,
  ({ item: previous }, { item: next }) =>
    previous.isFirstUnread === next.isFirstUnread &&
    shallowEqual(previous.message, next.message) &&
    shallowEqual(previous.quotedMessage, next.quotedMessage),
);

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    maxWidth: '100%',
    marginLeft: 0,
    marginRight: 0,
    marginBottom: 6,
    paddingHorizontal: SPACING.md,
  },
});
