import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';

import { AppText, ContentText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Announces the notice to screen readers when it appears. */
  isAlert?: boolean;
  action?: { label: string; onPress(): void };
}

export function Notice({
  text,
  title,
  tone = 'primary',
  icon = 'info-outline',
  isAlert,
  action,
}: NoticeProps): ReactNode {
  const backgroundColor = usePalette().tint[tone];
  useAnnouncement(isAlert ? text : undefined);
  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, action && styles.withAction, { backgroundColor }]}
    >
      <Icon name={icon} size={20} color={tone} />
      <Column gap="none" isFlexible>
        {title ? (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        ) : null}
        {title ? (
          <ContentText variant="detail">{text}</ContentText>
        ) : (
          <AppText variant="detail">{text}</AppText>
        )}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" color={tone} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: SPACING.md, borderRadius: RADIUS.control },
  withAction: { paddingBottom: 0 },
  action: { justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
