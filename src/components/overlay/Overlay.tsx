import { type ReactNode, useEffect } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LANGUAGE_INFO } from '../../../models/languages';
import { useLanguage } from '../../hooks/useLanguage';
import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS } from '../../theme/tokens';
import { DirectionView } from '../ui/DirectionView';

import { OverlayHost, type OverlayHostProps } from './OverlayHost';

/** A card over the screen. Paper's Modal is not used, because on iOS it gives a flexible card no height. */
export function Overlay({
  style,
  children,
  ...hostProps
}: OverlayHostProps & { style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { direction } = LANGUAGE_INFO[useLanguage()];
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <OverlayHost {...hostProps}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <DirectionView
          direction={direction}
          style={[styles.centered, { marginTop: top, marginBottom: bottom }]}
        >
          {/* Every card has its own close button, so the backdrop serves only touch. */}
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={hostProps.onDismiss}
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.card, style]}>{children}</View>
        </DirectionView>
      </KeyboardAvoidingView>
    </OverlayHost>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    width: '90%',
    maxWidth: 440,
    maxHeight: '92%',
    borderRadius: RADIUS.chip,
    backgroundColor: palette.card,
  },
}));
