import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import type { Foreground } from '../../theme/palette';
import { createThemedStyles, usePalette } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';

import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { FilledTouchable } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'danger' | 'text';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isCompact?: boolean;
  /** Shares the width of a row with its siblings. */
  isGrowing?: boolean;
}

const LABEL_COLORS: Record<ButtonVariant, Foreground> = {
  primary: 'onGradient',
  tonal: 'primary',
  danger: 'danger',
  text: 'primary',
};

// Paper's Button cuts its label at one line, which large text and German labels overflow.
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isCompact = false,
  isGrowing = false,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const color = LABEL_COLORS[variant];
  return (
    <FilledTouchable
      onPress={() => onPress()}
      disabled={isLoading}
      aria-busy={isLoading}
      style={[styles.button, styles[variant], !isCompact && styles.large, isGrowing && styles.growing]}
    >
      {variant === 'primary' && <GradientFill />}
      {isLoading && <ActivityIndicator aria-hidden size={20} color={palette.foreground[color]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <AppText variant={isCompact ? 'label' : 'subtitle'} color={color} isCentered>
        {label}
      </AppText>
    </FilledTouchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  large: { minHeight: 52, paddingHorizontal: SPACING.xl },
  growing: { flexGrow: 1 },
  primary: {},
  tonal: { backgroundColor: palette.tint.primary },
  danger: { backgroundColor: palette.tint.danger },
  text: {},
}));
