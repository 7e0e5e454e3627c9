import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../hooks/useFeedback';
import { useOpenConversation } from '../../hooks/useOpenConversation';
import { useMemberId } from '../../hooks/useSession';
import { Button } from '../ui/Button';

/** Opens the chat with a tied member. It shows nothing for a deleted member or for oneself. */
export function MessageButton({ otherMemberId }: { otherMemberId: string | null }): ReactNode {
  const { t } = useTranslation();
  const { runWithFeedback } = useFeedback();
  const { openConversation, isOpening } = useOpenConversation();
  if (useMemberId() === otherMemberId || !otherMemberId) return null;
  return (
    <Button
      label={t('chat.message')}
      icon="chat-bubble-outline"
      variant="tonal"
      isCompact
      isGrowing
      isLoading={isOpening}
      onPress={() => runWithFeedback(openConversation(otherMemberId))}
    />
  );
}
