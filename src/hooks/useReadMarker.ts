import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type InboxEntry, isReadThrough, type Message } from '../../models/messaging';
import { updateChatState } from '../services/messages';

import { useMemberId } from './useSession';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks the newest incoming message as read while the member can see the conversation. */
export function useReadMarker(entry: InboxEntry, messages: Message[]): void {
  const memberId = useMemberId();
  const isInForeground = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  const isVisible = useIsFocused() && isInForeground;
  const newestIncoming = messages.find(({ senderId }) => senderId !== memberId);
  const unread =
    newestIncoming && !isReadThrough(newestIncoming, entry.readThrough) ? newestIncoming : undefined;
  const { id, sentAt } = unread ?? {};

  useEffect(() => {
    if (!isVisible || id === undefined || sentAt === undefined) return;
    // A marker that fails to save is written again when the conversation next opens.
    updateChatState({ conversationId: entry.id, memberId }, { readThrough: { id, sentAt } }).catch(
      () => undefined,
    );
  }, [entry.id, id, isVisible, memberId, sentAt]);
}
