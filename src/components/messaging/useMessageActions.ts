import { useTranslation } from 'react-i18next';

import type { DisplayedMessage } from '../../../models/messaging';
import { useCopyText } from '../../hooks/useCopyText';
import { type DialogAction, useFeedback } from '../../hooks/useFeedback';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { useMemberId } from '../../hooks/useSession';
import { deleteMessage } from '../../services/messages';

import { useChat } from './ChatContext';

/** Returns a function that lists what can be done with the message. */
export function useMessageActions(message: DisplayedMessage, onTranslate: () => void): () => DialogAction[] {
  const { t } = useTranslation();
  const { conversationId, startReply } = useChat();
  const { showDialog, runWithFeedback } = useFeedback();
  const { createReportAction } = useSafetyActions();
  const copyText = useCopyText();
  const isOwn = useMemberId() === message.senderId;
  const isDelivered = message.status === 'sent' || message.status === 'read';

  function confirmDelete(): void {
    const onPress = (): void =>
      void runWithFeedback(deleteMessage(conversationId, message.id, message.thumbnail !== null));
    showDialog({
      title: t('chat.deleteTitle'),
      message: t('chat.deleteMessage'),
      actions: [{ label: t('common.delete'), isDestructive: true, onPress }],
    });
  }

  return () => {
    const actions: DialogAction[] = [];
    if (startReply && isDelivered)
      actions.push({ label: t('chat.reply'), onPress: () => startReply(message.id) });
    if (message.text) actions.push({ label: t('common.copy'), onPress: () => copyText(message.text) });
    if (message.text) actions.push({ label: t('translate.title'), onPress: onTranslate });
    if (!isOwn)
      actions.push(createReportAction({ targetType: 'message', targetId: message.id, conversationId }));
    if (isOwn && isDelivered)
      actions.push({ label: t('common.delete'), isDestructive: true, onPress: confirmDelete });
    return actions;
  };
}
