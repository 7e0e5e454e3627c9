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

/** Puts two children at opposite ends. When large text leaves no room, the second moves to its own line. */
export function SplitRow({ style, ...props }: StackProps): ReactNode {
  return <Row {...props} isWrapping style={[styles.split, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  split: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
  topAligned: { alignItems: 'flex-start' },
});
