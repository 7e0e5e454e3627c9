import { useTranslation } from 'react-i18next';

import type { ChatState, InboxEntry } from '../../../models/messaging';
import { type DialogAction, useFeedback } from '../../hooks/useFeedback';
import { useIsBlocked } from '../../hooks/useIsBlocked';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { useMemberId } from '../../hooks/useSession';
import { useUpdateChatStateMutation } from '../../store/inboxApi';

import { useEntryLabels } from './useEntryLabels';

/** Returns a function that opens the conversation's menu. */
export function useChatMenu(entry: InboxEntry): () => void {
  const { t } = useTranslation();
  const memberId = useMemberId();
  const isBlocked = useIsBlocked();
  const { showDialog, runWithFeedback } = useFeedback();
  const { createReportAction, createBlockAction, createUnblockAction } = useSafetyActions();
  const { otherMember, reasonText } = useEntryLabels(entry);
  const [updateChatState] = useUpdateChatStateMutation();

  function createStateAction(label: string, changes: Partial<ChatState>): DialogAction {
    const saveChanges = (): Promise<void> =>
      updateChatState({ conversationId: entry.id, memberId, changes }).unwrap();
    return { label, onPress: () => void runWithFeedback(saveChanges(), t('inbox.updated')) };
  }

  return () => {
    const isArchived = entry.folder === 'archived';
    const actions = [
      createStateAction(t(entry.isMuted ? 'inbox.unmute' : 'inbox.mute'), { isMuted: !entry.isMuted }),
      createStateAction(t(isArchived ? 'inbox.unarchive' : 'inbox.archive'), {
        archivedThrough: isArchived ? null : entry.lastMessageAt,
      }),
    ];
    if (otherMember.id) {
      actions.push(
        createReportAction({ targetType: 'member', targetId: otherMember.id }),
        isBlocked(otherMember.id) ? createUnblockAction(otherMember.id) : createBlockAction(otherMember.id),
      );
    }
    showDialog({ title: otherMember.displayName, message: reasonText, actions });
  };
}
