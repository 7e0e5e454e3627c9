import type { PressableProps } from 'react-native';

/** Phones activate any focused control with Space themselves. */
export function getActivationKeyProps(_props: Pick<PressableProps, 'role' | 'onPress'>): object {
  return {};
}
