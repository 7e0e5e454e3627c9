import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';

import type { OverlayHostProps } from './OverlayHost';
import { LANGUAGE_INFO } from '../../../models/languages';
import { useLanguage } from '../../hooks/useLanguage';
import { DirectionView } from '../ui/DirectionView';

/** On the web, Modal traps keyboard focus and closes on Escape, which Paper's portal does not. */
export function OverlayHost({ label, onDismiss, children }: OverlayHostProps): ReactNode {
  const { direction } = LANGUAGE_INFO[useLanguage()];
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      <DirectionView direction={direction} style={StyleSheet.absoluteFill}>
        {children}
      </DirectionView>
    </Modal>
  );
}
