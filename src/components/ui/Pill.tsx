import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'primary', icon }: PillProps): ReactNode {
  const backgroundColor = usePalette().tint[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="tag" color={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
