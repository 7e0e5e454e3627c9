import {
  type ComponentProps,
  createContext,
  memo,
  type ReactNode,
  type Ref,
  useContext,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, StyleSheet, View } from 'react-native';
import { disableMaintenanceNotice, GiftedChat } from 'react-native-gifted-chat';

import type { DisplayedMessage } from '../../../models/messaging';
import { useFormatter } from '../../hooks/useLanguage';
import { SPACING } from '../../theme/tokens';
import { useActionBarInset } from '../layout/KeyboardSafeView';
import { IconButton } from '../ui/IconButton';

import { ChatDivider } from './ChatDivider';
import { type ChatItem, ChatItemRow, toChatItems } from './ChatItemRow';

disableMaintenanceNotice();

const JUMP_BUTTON_OFFSET = 300;

type ListRef = NonNullable<ComponentProps<typeof GiftedChat<ChatItem>>['messagesContainerRef']>;

export interface MessageListHandle {
  scrollToLatest(): void;
}

interface Slots {
  /** Shown above the oldest message. */
  topContent: ReactNode;
  footer: ReactNode;
}

interface ChatViewProps {
  ref: Ref<MessageListHandle>;
  items: ChatItem[];
  onTopReached?(): void;
}

interface MessageListProps extends Slots, Omit<ChatViewProps, 'items'> {
  /** Newest first. */
  messages: DisplayedMessage[];
  firstUnreadId?: string;
}

// Gifted Chat renders every cell again when any prop changes, so the slots reach it through a context.
const SlotContext = createContext<Slots>({ topContent: null, footer: null });

function Slot({ name }: { name: keyof Slots }): ReactNode {
  return useContext(SlotContext)[name];
}

export function MessageList({
  messages,
  firstUnreadId,
  topContent,
  footer,
  ...viewProps
}: MessageListProps): ReactNode {
  const items = useMemo(() => toChatItems(messages, firstUnreadId), [messages, firstUnreadId]);
  return (
    <SlotContext value={{ topContent, footer }}>
      <ChatView {...viewProps} items={items} />
    </SlotContext>
  );
}

const ChatView = memo(function ChatView({ ref, items, onTopReached }: ChatViewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const actionBarInset = useActionBarInset();
  const listRef = useRef<ListRef['current']>(null);
  const [listTop, setListTop] = useState(0);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const scrollToLatest = (): void => listRef.current?.scrollToOffset({ offset: 0, animated: false });
  useImperativeHandle(ref, () => ({ scrollToLatest }));

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setListTop(nativeEvent.layout.y)}>
      <GiftedChat<ChatItem>
        messages={items}
        messagesContainerRef={listRef as ListRef}
        keyboardAvoidingViewProps={{ keyboardVerticalOffset: listTop - actionBarInset }}
        isDayAnimationEnabled={false}
        renderFooter={() => null}
        renderDay={({ createdAt }) => <ChatDivider tone="neutral" label={formatDay(Number(createdAt))} />}
        renderMessage={({ currentMessage }) => <ChatItemRow item={currentMessage} />}
        renderInputToolbar={() => <Slot name="footer" />}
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
        listProps={{
          ListFooterComponent: <Slot name="topContent" />,
          contentContainerStyle: styles.listContent,
          windowSize: 3,
          onEndReached: onTopReached,
          onEndReachedThreshold: 0.3,
          // Gifted Chat passes the native event itself, whatever its types say.
          onScroll: (event) =>
            setIsScrolledBack((event as unknown as NativeScrollEvent).contentOffset.y > JUMP_BUTTON_OFFSET),
        }}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
  listContent: { paddingTop: SPACING.sm },
  jumpButton: { position: 'absolute', bottom: SPACING.md, end: SPACING.lg },
});
