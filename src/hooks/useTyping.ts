import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { isDeviceOnline } from '../services/device/connection';
import { sendTypingMark, watchTypingMarks } from '../services/messages';

import { useMemberId } from './useSession';

const MARK_INTERVAL_MS = 4000;
const INDICATOR_DURATION_MS = MARK_INTERVAL_MS + 1500;

/** Returns a function to call on each keystroke. It writes at most one mark per interval. */
export function useTypingSignal(conversationId: string): () => void {
  const memberId = useMemberId();
  const lastMarkAtRef = useRef(0);
  return () => {
    if (!isDeviceOnline() || Date.now() - lastMarkAtRef.current < MARK_INTERVAL_MS) return;
    lastMarkAtRef.current = Date.now();
    sendTypingMark({ conversationId, memberId });
  };
}

/** True from the other member's typing mark until it expires or their next message arrives. */
export function useIsOtherTyping(
  conversationId: string,
  otherMemberId?: string,
  newestIncomingId?: string,
): boolean {
  const [mark, setMark] = useState<{ afterMessageId?: string } | null>(null);
  const handleMark = useEffectEvent(() => setMark({ afterMessageId: newestIncomingId }));

  useEffect(() => {
    if (!otherMemberId) return undefined;
    return watchTypingMarks({ conversationId, memberId: otherMemberId }, () => handleMark());
  }, [conversationId, otherMemberId]);

  useEffect(() => {
    if (!mark) return undefined;
    const timer = setTimeout(() => setMark(null), INDICATOR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [mark]);

  return mark !== null && mark.afterMessageId === newestIncomingId;
}
