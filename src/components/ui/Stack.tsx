import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 'sm', isFlexible = false, style, ...props }: StackProps): ReactNode {
  return (
    <View
      {...props}
      style={[gap !== 'none' && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]}
    />
  );
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
  isTopAligned?: boolean;
}

export function Row({ isWrapping, isTopAligned, style, ...props }: RowProps): ReactNode {
  return (
    <Column
      {...props}
      style={[styles.row, isWrapping && styles.wrapping, isTopAligned && styles.topAligned, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  topAligned: { alignItems: 'flex-start' },
});
