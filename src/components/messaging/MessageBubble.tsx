import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { DeliveryStatus, DisplayedMessage, Message } from '../../../models/messaging';
import { useFormatter } from '../../hooks/useLanguage';
import { GRADIENTS } from '../../theme/palette';
import { createThemedStyles } from '../../theme/themedStyles';
import { SHADOW, SPACING } from '../../theme/tokens';
import { LinkedText } from '../members/LinkedText';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { IconLine } from '../ui/IconLine';
import { Row } from '../ui/Stack';

import { GuideAttachment } from './GuideAttachment';
import { MessageQuote } from './MessageQuote';
import { PhotoAttachment } from './PhotoAttachment';

const STATUS_ICONS: Record<DeliveryStatus, IconName> = {
  pending: 'schedule',
  failed: 'error-outline',
  sent: 'done',
  read: 'done-all',
};

interface MessageBubbleProps {
  message: DisplayedMessage;
  quotedMessage?: Message;
  isOwn: boolean;
  /** Shown in place of the content of a deleted or reported message. */
  placeholder?: string;
  onLongPress?(): void;
}

export function MessageBubble({
  message,
  quotedMessage,
  isOwn,
  placeholder,
  onLongPress,
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const detailColor = isOwn ? 'onGradient' : 'secondary';
  return (
    // The row's options button offers the same menu to keyboards and screen readers.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={onLongPress}
      style={[styles.bubble, isOwn ? styles.own : styles.incoming]}
    >
      {placeholder ? (
        <IconLine icon="block" color={detailColor} text={placeholder} />
      ) : (
        <>
          {message.replyToId && <MessageQuote messageId={message.replyToId} loadedMessage={quotedMessage} />}
          {message.thumbnail && (
            <PhotoAttachment messageId={message.id} thumbnail={message.thumbnail} onLongPress={onLongPress} />
          )}
          {message.guideId && <GuideAttachment guideId={message.guideId} onLongPress={onLongPress} />}
          {message.text ? <LinkedText text={message.text} color={isOwn ? 'onGradient' : 'text'} /> : null}
        </>
      )}
      <Row gap="xs" style={styles.details}>
        <AppText variant="caption" color={detailColor}>
          {formatTime(message.sentAt)}
        </AppText>
        {isOwn && (
          <Icon
            name={STATUS_ICONS[message.status]}
            size={16}
            color={detailColor}
            label={t(`chat.statuses.${message.status}`)}
          />
        )}
      </Row>
    </Pressable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bubble: {
    flexShrink: 1,
    gap: SPACING.xs,
    minWidth: 88,
    paddingHorizontal: SPACING.md,
    paddingTop: 10,
    paddingBottom: 6,
    borderRadius: 18,
    boxShadow: SHADOW.card,
  },
  own: { borderBottomEndRadius: 4, backgroundColor: GRADIENTS.primary[0] },
  incoming: { borderBottomStartRadius: 4, backgroundColor: palette.card },
  details: { justifyContent: 'flex-end' },
}));
