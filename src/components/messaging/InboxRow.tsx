import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import type { InboxEntry } from '../../../models/messaging';
import { createThemedStyles } from '../../theme/themedStyles';
import { SPACING } from '../../theme/tokens';
import { Card } from '../ui/Card';

import { InboxSummary } from './InboxSummary';
import { useChatMenu } from './useChatMenu';

export const InboxRow = memo(function InboxRow({ entry }: { entry: InboxEntry }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Card
      testID="inbox-row"
      style={entry.hasAlert && styles.unread}
      onPress={() => navigation.navigate('Conversation', { id: entry.id })}
      onLongPress={useChatMenu(entry)}
    >
      <InboxSummary entry={entry} />
    </Card>
  );
});

const useStyles = createThemedStyles((palette) => ({
  unread: {
    paddingStart: SPACING.md,
    borderStartWidth: SPACING.xs,
    borderStartColor: palette.foreground.primary,
    backgroundColor: palette.tint.primary,
  },
}));
