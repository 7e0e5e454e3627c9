import type { TouchableProps } from './Touchable';

/** Phones activate any focused control with Space themselves. */
export function getActivationKeyProps(_props: Pick<TouchableProps, 'role' | 'onPress'>): object {
  return {};
}
