import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { InboxEntry } from '../../models/messaging';
import { InboxSummary } from '../components/messaging/InboxSummary';
import { Card } from '../components/ui/Card';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useInboxAlerts } from '../hooks/useInboxAlerts';
import { createThemedStyles } from '../theme/themedStyles';
import { SHADOW, SPACING } from '../theme/tokens';

import { navigationRef } from './navigationRef';

const BANNER_DURATION_MS = 4000;

function isAlreadyOnScreen(entry: InboxEntry): boolean {
  const route: { name: string; params?: object } | undefined = navigationRef.getCurrentRoute();
  return route?.name === 'Inbox' || (route?.params as { id?: string } | undefined)?.id === entry.id;
}

/** Announces a message that arrives while the member is on another screen. */
export function MessageBanner(): ReactNode {
  const alerts = useInboxAlerts();
  return alerts && <NewestAlert alerts={alerts} />;
}

function NewestAlert({ alerts }: { alerts: InboxEntry[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [entry, setEntry] = useState<InboxEntry | null>(null);
  const [newest] = alerts;
  // The first list is only the baseline: its messages were there before the app opened.
  const [latestSeenAt, setLatestSeenAt] = useState(newest?.lastMessageAt ?? 0);
  if (newest && newest.lastMessageAt > latestSeenAt) {
    setLatestSeenAt(newest.lastMessageAt);
    if (!newest.lastMessage?.isOwn && !isAlreadyOnScreen(newest)) setEntry(newest);
  }

  useAnnouncement(
    entry
      ? `${entry.otherMember?.displayName}: ${t('inbox.unreadCount', { count: entry.unreadCount })}`
      : undefined,
  );
  useEffect(() => {
    if (!entry) return undefined;
    const timer = setTimeout(() => setEntry(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [entry]);

  if (!entry) return null;
  return (
    <View role="alert" style={[styles.container, { top: top + SPACING.sm }]}>
      <Card
        testID="message-banner"
        style={styles.banner}
        onPress={() => {
          setEntry(null);
          navigationRef.navigate('Conversation', { id: entry.id });
        }}
      >
        <InboxSummary entry={entry} />
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { position: 'absolute', start: SPACING.md, end: SPACING.md },
  banner: {
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: palette.foreground.primary,
    backgroundColor: palette.tint.primary,
    boxShadow: SHADOW.raised,
  },
}));
