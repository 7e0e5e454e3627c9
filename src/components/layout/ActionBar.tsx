import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/themedStyles';
import { SHADOW, SPACING } from '../../theme/tokens';
import { Column } from '../ui/Stack';

/** Holds a screen's main actions above the home indicator. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return <Column style={[styles.bar, { paddingBottom: Math.max(bottom, SPACING.md) }]}>{children}</Column>;
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    backgroundColor: palette.card,
    boxShadow: SHADOW.upward,
  },
}));
