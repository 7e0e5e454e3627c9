import { type ReactNode, useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useErrorText } from '../../hooks/useErrorText';
import {
  type DialogAction,
  type DialogOptions,
  type Feedback,
  FeedbackContext,
} from '../../hooks/useFeedback';
import { FONT, MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';

import { ActionDialog } from './ActionDialog';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

interface Toast {
  key: number;
  text: string;
  action?: DialogAction;
}

export function FeedbackProvider({ children }: { children: ReactNode }): ReactNode {
  const getErrorText = useErrorText();
  const [dialog, setDialog] = useState<DialogOptions | null>(null);
  const [toast, setToast] = useState<Toast | null>(null);

  const feedback = useMemo((): Feedback => {
    function showToast(text: string, action?: DialogAction): void {
      // The keyboard would cover the toast.
      Keyboard.dismiss();
      // Android announces the Snackbar by itself.
      if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
      setToast((previous) => ({ key: (previous?.key ?? 0) + 1, text, action }));
    }
    return {
      showToast,
      showDialog: setDialog,
      async runWithFeedback(task, successText) {
        try {
          await task;
          if (successText) showToast(successText);
          return true;
        } catch (error) {
          showToast(getErrorText(error));
          return false;
        }
      },
    };
  }, [getErrorText]);

  return (
    <FeedbackContext value={feedback}>
      {children}
      {dialog && <ActionDialog {...dialog} onClose={() => setDialog(null)} />}
      {toast && (
        <Snackbar
          key={toast.key}
          visible
          duration={toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS}
          action={
            toast.action && { ...toast.action, labelStyle: styles.actionLabel, contentStyle: styles.action }
          }
          onDismiss={() => setToast(null)}
          wrapperStyle={styles.toastWrapper}
          style={[styles.toast, !toast.action && styles.passThrough]}
        >
          {toast.text}
        </Snackbar>
      )}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  // Clears the tab bar and the action bars.
  toastWrapper: { bottom: 88 },
  toast: { borderRadius: RADIUS.control },
  passThrough: { pointerEvents: 'none' },
  action: { minHeight: MIN_TOUCH_SIZE },
  actionLabel: { fontFamily: FONT.bold },
});
