import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GRADIENTS, type Tone } from '../../theme/palette';

/** Fills its parent, behind the parent's other children. */
export function GradientFill({ tone = 'primary' }: { tone?: Tone }): ReactNode {
  return (
    <LinearGradient
      colors={GRADIENTS[tone]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
