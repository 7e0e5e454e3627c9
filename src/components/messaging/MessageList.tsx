import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, StyleSheet, View } from 'react-native';
import {
  disableMaintenanceNotice,
  GiftedChat,
  type IMessage,
  Message as GiftedMessage,
} from 'react-native-gifted-chat';

import { useChat } from './ChatContext';
import { ChatDivider } from './ChatDivider';
import { MessageRow } from './MessageRow';
import type { DisplayedMessage } from '../../../models/messaging';
import { useFormatter } from '../../hooks/useLanguage';
import { useMemberId } from '../../hooks/useSession';
import { SPACING } from '../../theme/tokens';
import { useActionBarInset } from '../layout/KeyboardSafeView';
import { IconCircle } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

disableMaintenanceNotice();

const JUMP_BUTTON_OFFSET = 300;

/** An item with no `message` is the unread divider. */
type ChatItem = IMessage & Partial<ComponentProps<typeof MessageRow>>;
type ListRef = NonNullable<ComponentProps<typeof GiftedChat<ChatItem>>['messagesContainerRef']>;

export interface MessageListHandle {
  scrollToLatest(): void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  /** Newest first. */
  messages: DisplayedMessage[];
  firstUnreadId?: string;
  /** Shown above the oldest message. */
  topContent: ReactElement;
  footer: ReactElement;
  onTopReached?(): void;
}

function toChatItems(messages: DisplayedMessage[], firstUnreadId?: string): ChatItem[] {
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  return messages.flatMap((message): ChatItem[] => {
    const base = { text: '', createdAt: message.sentAt, user: { _id: message.senderId } };
    const item = {
      ...base,
      _id: message.id,
      message,
      quotedMessage: messagesById.get(message.replyToId ?? ''),
    };
    return message.id === firstUnreadId ? [item, { ...base, _id: 'unread-divider', system: true }] : [item];
  });
}

export function MessageList({
  ref,
  messages,
  firstUnreadId,
  topContent,
  footer,
  onTopReached,
}: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { startReply } = useChat();
  const actionBarInset = useActionBarInset();
  const listRef = useRef<ListRef['current']>(null);
  const [listTop, setListTop] = useState(0);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const items = useMemo(() => toChatItems(messages, firstUnreadId), [messages, firstUnreadId]);
  const scrollToLatest = (): void => listRef.current?.scrollToOffset({ offset: 0, animated: false });
  useImperativeHandle(ref, () => ({ scrollToLatest }));

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setListTop(nativeEvent.layout.y)}>
      <GiftedChat<ChatItem>
        messages={items}
        user={{ _id: useMemberId() }}
        messagesContainerRef={listRef as ListRef}
        keyboardAvoidingViewProps={{ keyboardVerticalOffset: listTop - actionBarInset }}
        isDayAnimationEnabled={false}
        renderAvatar={null}
        renderFooter={() => null}
        renderDay={({ createdAt }) => <ChatDivider tone="neutral" label={formatDay(Number(createdAt))} />}
        renderSystemMessage={() => <ChatDivider tone="primary" label={t('chat.unreadDivider')} />}
        renderMessage={(props) => (
          <GiftedMessage {...props} containerStyle={{ left: styles.row, right: styles.row }} />
        )}
        renderBubble={renderBubble}
        renderInputToolbar={footer}
        renderChatFooter={() =>
          isScrolledBack && (
            <View style={styles.jumpButton}>
              <IconButton
                icon="keyboard-double-arrow-down"
                label={t('chat.jumpToLatest')}
                variant="filled"
                onPress={scrollToLatest}
              />
            </View>
          )
        }
        reply={{
          message: null,
          swipe: {
            isEnabled: startReply !== undefined,
            direction: 'left',
            onSwipe: ({ _id }) => startReply?.(String(_id)),
            renderAction: () => <IconCircle icon="reply" tone="primary" />,
          },
        }}
        listProps={{
          testID: 'message-list',
          ListFooterComponent: topContent,
          contentContainerStyle: styles.listContent,
          onEndReached: onTopReached,
          onEndReachedThreshold: 0.3,
          onScroll: (event) =>
            setIsScrolledBack((event as unknown as NativeScrollEvent).contentOffset.y > JUMP_BUTTON_OFFSET),
        }}
      />
    </View>
  );
}

function renderBubble({
  currentMessage: { message, quotedMessage },
}: {
  currentMessage: ChatItem;
}): ReactNode {
  return message && <MessageRow message={message} quotedMessage={quotedMessage} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  listContent: { paddingTop: SPACING.sm },
  row: {
    alignSelf: 'stretch',
    maxWidth: '100%',
    marginLeft: 0,
    marginRight: 0,
    paddingHorizontal: SPACING.md,
  },
  jumpButton: { position: 'absolute', bottom: SPACING.md, end: SPACING.lg },
});
