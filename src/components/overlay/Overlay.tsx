import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Modal } from 'react-native-paper';

import { OverlayHost, type OverlayHostProps } from './OverlayHost';
import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';

interface OverlayProps extends OverlayHostProps {
  /** `top` leaves room for the keyboard. */
  position?: 'center' | 'top';
  style?: StyleProp<ViewStyle>;
}

/** A card over the screen. A tap outside it and Android's Back both dismiss it. */
export function Overlay({ position = 'center', style, children, ...hostProps }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const { card } = useStyles();
  return (
    <OverlayHost {...hostProps}>
      <Modal
        visible
        onDismiss={hostProps.onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={positions[position]}
        contentContainerStyle={[card, style]}
      >
        {children}
      </Modal>
    </OverlayHost>
  );
}

const positions = StyleSheet.create({
  center: { justifyContent: 'center' },
  top: { justifyContent: 'flex-start', paddingTop: SPACING.xxl },
});

const useStyles = createThemedStyles((palette) => ({
  card: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 440,
    maxHeight: '90%',
    borderRadius: RADIUS.chip,
    backgroundColor: palette.card,
  },
}));
