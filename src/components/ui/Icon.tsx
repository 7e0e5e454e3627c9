import { MaterialIcons, type MaterialIconsIconName } from '@react-native-vector-icons/material-icons';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Foreground, Tone } from '../../theme/palette';
import { usePalette } from '../../theme/themedStyles';

import { useLayoutDirection } from './DirectionView';

export type IconName = MaterialIconsIconName;

/** The icon and colour that stand for a topic or a feature. */
export interface Appearance {
  icon: IconName;
  tone: Tone;
}

const DIRECTIONAL_ICONS: IconName[] = [
  'arrow-back',
  'arrow-forward',
  'chevron-right',
  'send',
  'reply',
  'logout',
];

interface IconProps {
  name: IconName;
  size?: number;
  color?: Foreground;
  /** Set only when the icon says something that no text beside it does. */
  label?: string;
}

export function Icon({ name, size = 24, color = 'secondary', label }: IconProps): ReactNode {
  const palette = usePalette();
  const isMirrored = useLayoutDirection() === 'rtl' && DIRECTIONAL_ICONS.includes(name);
  const accessibility: ViewProps = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };
  return (
    // The fixed box keeps the layout still while the icon font loads.
    <View
      {...accessibility}
      style={[styles.centered, { width: size, height: size }, isMirrored && styles.mirrored]}
    >
      <MaterialIcons name={name} size={size} color={palette.foreground[color]} />
    </View>
  );
}

export function IconCircle({ icon, tone, size = 40 }: Appearance & { size?: number }): ReactNode {
  const backgroundColor = usePalette().tint[tone];
  return (
    <View style={[styles.centered, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
