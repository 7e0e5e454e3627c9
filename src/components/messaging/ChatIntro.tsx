import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { InboxEntry } from '../../../models/messaging';
import { SPACING } from '../../theme/tokens';
import { AppText, ContentText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconLine } from '../ui/IconLine';

import { useEntryLabels } from './useEntryLabels';

/** Opens every conversation with why the two are connected. */
export function ChatIntro({ entry }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { reasonText } = useEntryLabels(entry);
  return (
    <Card style={styles.card}>
      <AppText variant="label" color="primary">
        {reasonText}
      </AppText>
      {entry.reason.note ? <ContentText>{entry.reason.note}</ContentText> : null}
      <IconLine icon="shield" text={t('chat.safetyTip')} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, margin: SPACING.lg } });
