import type { ReactNode } from 'react';
import { type AccessibilityProps, Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_SIZE } from '../../theme/tokens';

import { getActivationKeyProps } from './activationKeyProps';

export interface TouchableProps extends AccessibilityProps {
  testID?: string;
  disabled?: boolean;
  onPress(): void;
  onLongPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of rows, cards and icons that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...getActivationKeyProps(props)}
      {...props}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

/** For a control with its own background, which shows the platform's ripple or highlight inside its corners. */
export function FilledTouchable({ style, children, ...props }: TouchableProps): ReactNode {
  return (
    <TouchableRipple
      role="button"
      borderless
      {...getActivationKeyProps(props)}
      {...props}
      style={[styles.target, style, props.disabled && styles.dimmed]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  dimmed: { opacity: 0.6 },
});
