import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMessageKind, type Message } from '../../../models/messaging';
import { useMessageSummary } from '../../hooks/useMessageSummary';
import { useMemberId } from '../../hooks/useSession';
import { useMessageQuery } from '../../store/messageApi';
import { createThemedStyles } from '../../theme/themedStyles';
import { SPACING } from '../../theme/tokens';
import { ContentText } from '../ui/AppText';
import { Column } from '../ui/Stack';

import { useChat } from './ChatContext';

interface MessageQuoteProps {
  messageId: string;
  /** The quoted message when it is among the loaded ones. Otherwise it is fetched. */
  loadedMessage?: Message;
}

export function MessageQuote({ messageId, loadedMessage }: MessageQuoteProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const memberId = useMemberId();
  const { conversationId, otherMemberName } = useChat();
  const { currentData } = useMessageQuery(
    loadedMessage ? skipToken : { conversationId, memberId, messageId },
  );
  const message = loadedMessage ?? currentData;
  const { summary } = useMessageSummary(message ? { ...message, kind: getMessageKind(message) } : null);
  return (
    <Column testID="message-quote" gap="none" style={styles.quote}>
      {message && (
        <ContentText variant="tag" color="primary" numberOfLines={1}>
          {message.senderId === memberId ? t('chat.you') : otherMemberName}
        </ContentText>
      )}
      <ContentText variant="detail" color="secondary" numberOfLines={2}>
        {summary || t('chat.earlierMessage')}
      </ContentText>
    </Column>
  );
}

const useStyles = createThemedStyles((palette) => ({
  quote: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: SPACING.sm,
    borderStartWidth: 3,
    borderStartColor: palette.foreground.teal,
    backgroundColor: palette.tint.primary,
  },
}));
