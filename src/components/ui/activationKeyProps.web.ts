import type { GestureResponderEvent, PressableProps } from 'react-native';

/** React Native for Web activates only buttons with Space. Checkboxes, radios and tabs need it too. */
export function getActivationKeyProps({ role, onPress }: Pick<PressableProps, 'role' | 'onPress'>): object {
  if (role !== 'checkbox' && role !== 'radio' && role !== 'tab') return {};
  return {
    onKeyDown(event: GestureResponderEvent & { key: string }): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}
