// Unlike a native modal, a portal lets iOS open the browser or the photo picker while a dialog is closing.
import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';

export interface OverlayHostProps {
  label: string;
  onDismiss(): void;
  children: ReactNode;
}

export function OverlayHost({ children }: OverlayHostProps): ReactNode {
  return <Portal>{children}</Portal>;
}
