import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/tokens';

/** The part of an action bar's padding that is there for the home indicator, and that the keyboard may cover. */
export function useActionBarInset(): number {
  return Math.max(useSafeAreaInsets().bottom - SPACING.md, 0);
}

/** Android draws edge to edge and does not resize the window, so both platforms need the padding. */
export function KeyboardSafeView({
  hasActionBar = false,
  children,
}: {
  hasActionBar?: boolean;
  children: ReactNode;
}): ReactNode {
  const actionBarInset = useActionBarInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={hasActionBar ? -actionBarInset : 0}
      style={styles.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
