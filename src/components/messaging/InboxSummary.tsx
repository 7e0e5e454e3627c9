import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getMessageKind, type InboxEntry } from '../../../models/messaging';
import { useFormatter } from '../../hooks/useLanguage';
import { useMessageSummary } from '../../hooks/useMessageSummary';
import { useQueuedMessages } from '../../hooks/useQueuedMessages';
import { useAppSelector } from '../../store/hooks';
import { Avatar } from '../members/Avatar';
import { AppText, ContentText } from '../ui/AppText';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';

import { useEntryLabels } from './useEntryLabels';

export function InboxSummary({ entry }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const { otherMember, reasonText } = useEntryLabels(entry);
  return (
    <Row gap="md">
      <Avatar {...otherMember} size={52} />
      <Column gap="none" isFlexible>
        <Row style={styles.spread}>
          <ContentText variant="subtitle" numberOfLines={1}>
            {otherMember.displayName}
          </ContentText>
          <AppText variant="caption" color="secondary" style={styles.time}>
            {formatTimestamp(entry.lastMessageAt)}
          </AppText>
        </Row>
        <AppText variant="caption" color="primary" numberOfLines={1}>
          {reasonText}
        </AppText>
        <Row gap="xs" style={styles.previewRow}>
          <Preview entry={entry} />
          {entry.isMuted && (
            <Icon name="notifications-off" size={16} color="muted" label={t('inbox.muted')} />
          )}
          <CountBadge
            testID="unread-count"
            count={entry.unreadCount}
            tone={entry.hasAlert ? 'primary' : 'neutral'}
          />
        </Row>
      </Column>
    </Row>
  );
}

/** Shows what most needs attention: an unread message, then a draft, then an unsent message, then the last one. */
function Preview({ entry }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const isRead = entry.unreadCount === 0;
  const draft = useAppSelector((state) => (isRead ? state.drafts[entry.id] : undefined));
  const unsent = useQueuedMessages(entry.id)
    .filter(({ status }) => isRead && status !== 'sent')
    .at(-1);
  const message = unsent ? { ...unsent, kind: getMessageKind(unsent), isOwn: true } : entry.lastMessage;
  const { summary } = useMessageSummary(message);
  const warning = (draft && t('inbox.draft')) || (unsent?.status === 'failed' && t('chat.statuses.failed'));
  return (
    <Row gap="xs" isFlexible>
      {unsent && !warning && <Icon name="schedule" size={14} label={t('chat.statuses.pending')} />}
      {(warning || message?.isOwn) && (
        <AppText variant="detail" color={warning ? 'danger' : 'secondary'} style={styles.prefix}>
          {warning || t('inbox.you')}
        </AppText>
      )}
      <ContentText
        testID="inbox-preview"
        variant={isRead ? 'detail' : 'label'}
        color={isRead ? 'secondary' : 'text'}
        numberOfLines={1}
      >
        {draft ?? (summary || t(entry.isOpen ? 'inbox.noMessages' : 'inbox.closed'))}
      </ContentText>
    </Row>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  time: { flexShrink: 0, maxWidth: '50%' },
  previewRow: { marginTop: 2 },
  prefix: { flexShrink: 0 },
});
