import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface OverlayHostProps {
  label: string;
  onDismiss(): void;
  children: ReactNode;
}

/** A modal keeps screen readers and the keyboard inside it, and closes on Android's Back and on Escape. */
export function OverlayHost({ label, onDismiss, children }: OverlayHostProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
