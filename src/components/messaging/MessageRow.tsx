import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type DisplayedMessage, getMessageKind, type Message } from '../../../models/messaging';
import { useFeedback } from '../../hooks/useFeedback';
import { useMessageSummary } from '../../hooks/useMessageSummary';
import { useMemberId } from '../../hooks/useSession';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';

import { FailedMessageActions } from './FailedMessageActions';
import { MessageBubble } from './MessageBubble';
import { MessageTranslation } from './MessageTranslation';
import { ScamWarning } from './ScamWarning';
import { useMessageActions } from './useMessageActions';

interface MessageRowProps {
  message: DisplayedMessage;
  quotedMessage?: Message;
}

export function MessageRow({ message, quotedMessage }: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const [translationCount, setTranslationCount] = useState(0);
  const listActions = useMessageActions(message, () => setTranslationCount(translationCount + 1));
  const { isReported, summary } = useMessageSummary({ ...message, kind: getMessageKind(message) });
  const isOwn = useMemberId() === message.senderId;
  const hasContent = !isReported && message.deletedAt === null;
  const openMenu = (): void => showDialog({ title: t('chat.messageOptions'), actions: listActions() });

  function handleLongPress(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    openMenu();
  }

  return (
    <Column testID="message" gap="xs" isFlexible>
      <Row gap="none" style={isOwn && styles.ownRow}>
        <MessageBubble
          message={message}
          quotedMessage={quotedMessage}
          isOwn={isOwn}
          placeholder={hasContent ? undefined : summary}
          onLongPress={hasContent ? handleLongPress : undefined}
        />
        {hasContent && (
          <IconButton
            icon="more-horiz"
            label={t('chat.messageOptions')}
            variant="subtle"
            onPress={openMenu}
          />
        )}
      </Row>
      {hasContent && translationCount > 0 && (
        <MessageTranslation key={translationCount} text={message.text} />
      )}
      {hasContent && !isOwn && <ScamWarning text={message.text} />}
      {message.status === 'failed' && message.outboxSequence !== undefined && (
        <FailedMessageActions outboxSequence={message.outboxSequence} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ ownRow: { flexDirection: 'row-reverse' } });
