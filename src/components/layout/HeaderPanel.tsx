import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS, SHADOW, SPACING } from '../../theme/tokens';
import { GradientFill } from '../ui/GradientFill';
import { Column } from '../ui/Stack';

/** The panel with rounded bottom corners at the top of a screen. */
export function HeaderPanel({
  hasGradient = false,
  children,
}: {
  hasGradient?: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Column style={[styles.panel, hasGradient && styles.clipped, { paddingTop: top + SPACING.sm }]}>
      {hasGradient && <GradientFill />}
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    zIndex: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomStartRadius: RADIUS.chip,
    borderBottomEndRadius: RADIUS.chip,
    backgroundColor: palette.card,
    boxShadow: SHADOW.card,
  },
  clipped: { overflow: 'hidden' },
}));
