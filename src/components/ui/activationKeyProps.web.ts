import type { TouchableProps } from './Touchable';

/** React Native for Web activates only buttons with Space. Checkboxes, radios and tabs need it too. */
export function getActivationKeyProps({ role, onPress }: Pick<TouchableProps, 'role' | 'onPress'>): object {
  if (role !== 'checkbox' && role !== 'radio' && role !== 'tab') return {};
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
