import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { InboxEntry } from '../../../models/messaging';
import { BackButton } from '../layout/BackButton';
import { HeaderPanel } from '../layout/HeaderPanel';
import { LightStatusBar } from '../layout/LightStatusBar';
import { Avatar } from '../members/Avatar';
import { AppText, ContentText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';

import { useChatMenu } from './useChatMenu';
import { useEntryLabels } from './useEntryLabels';

export const ChatHeader = memo(function ChatHeader({
  entry,
  isTyping,
}: {
  entry: InboxEntry;
  isTyping: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { otherMember, reasonText } = useEntryLabels(entry);
  return (
    <HeaderPanel hasGradient>
      <LightStatusBar />
      <Row>
        <BackButton variant="overlay" />
        <Avatar {...otherMember} size={44} />
        <Column gap="none" isFlexible style={styles.texts}>
          <ContentText role="heading" variant="title" color="onGradient" numberOfLines={1}>
            {otherMember.displayName}
          </ContentText>
          <AppText variant="caption" color="onGradient" numberOfLines={1}>
            {isTyping ? t('chat.typing') : reasonText}
          </AppText>
        </Column>
        <IconButton
          icon="more-vert"
          label={t('chat.options')}
          variant="overlay"
          onPress={useChatMenu(entry)}
        />
      </Row>
    </HeaderPanel>
  );
});

const styles = StyleSheet.create({ texts: { alignItems: 'flex-start' } });
