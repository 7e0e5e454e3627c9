import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { InboxEntry } from '../../../models/messaging';
import { useFeedback } from '../../hooks/useFeedback';
import { useIsBlocked } from '../../hooks/useIsBlocked';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { useMemberId } from '../../hooks/useSession';
import { useUpdateChatStateMutation } from '../../store/inboxApi';
import { ActionBar } from '../layout/ActionBar';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconLine } from '../ui/IconLine';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';

import { ChatComposer, type ChatComposerProps } from './ChatComposer';

/** Wraps the composer with what the conversation's state calls for, or replaces it when the chat is closed. */
export const ChatFooter = memo(function ChatFooter({
  entry,
  ...composerProps
}: ChatComposerProps & { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const memberId = useMemberId();
  const isOnline = useIsOnline();
  const isBlocked = useIsBlocked();
  const { runWithFeedback } = useFeedback();
  const { createBlockAction, createUnblockAction } = useSafetyActions();
  const [updateChatState, { isLoading }] = useUpdateChatStateMutation();
  const otherId = entry.otherMember?.id;

  if (!entry.isOpen || !otherId || isBlocked(otherId)) {
    return (
      <ActionBar>
        <Notice
          tone="neutral"
          icon="lock"
          text={t('chat.closed')}
          action={otherId && isBlocked(otherId) ? createUnblockAction(otherId) : undefined}
        />
      </ActionBar>
    );
  }

  const acceptRequest = (): void =>
    void runWithFeedback(
      updateChatState({ conversationId: entry.id, memberId, changes: { isAccepted: true } }).unwrap(),
    );
  return (
    <ActionBar>
      {!isOnline && <IconLine icon="cloud-off" color="warning" text={t('chat.offline')} />}
      {entry.folder === 'requests' && (
        <>
          <AppText variant="detail" color="secondary">
            {t('chat.requestHint')}
          </AppText>
          <Row isWrapping>
            <Button
              label={t('blocks.block')}
              variant="danger"
              isCompact
              isGrowing
              onPress={createBlockAction(otherId).onPress}
            />
            <Button
              label={t('requests.actions.accept')}
              isCompact
              isGrowing
              isLoading={isLoading}
              onPress={acceptRequest}
            />
          </Row>
        </>
      )}
      <ChatComposer {...composerProps} />
    </ActionBar>
  );
});
