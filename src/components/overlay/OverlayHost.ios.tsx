import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { OverlayHostProps } from './OverlayHost';

/** A modal would not do: iOS cannot open the browser or the photo picker while one is closing. */
export function OverlayHost({ onDismiss, children }: OverlayHostProps): ReactNode {
  return (
    <FullWindowOverlay>
      <View accessibilityViewIsModal onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
