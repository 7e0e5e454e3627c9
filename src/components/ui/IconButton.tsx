import type { ReactNode } from 'react';

import type { Foreground } from '../../theme/palette';
import { createThemedStyles } from '../../theme/themedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'subtle' | 'tonal' | 'filled' | 'overlay';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
}

const ICON_COLORS: Record<IconButtonVariant, Foreground> = {
  plain: 'text',
  subtle: 'muted',
  tonal: 'primary',
  filled: 'onPrimary',
  overlay: 'onGradient',
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={variant === 'subtle' ? 18 : 22} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  subtle: {},
  tonal: { backgroundColor: palette.tint.primary },
  filled: { backgroundColor: palette.foreground.primary },
  overlay: { backgroundColor: palette.overlay },
}));
