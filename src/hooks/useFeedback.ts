import { createContext, useContext } from 'react';

export interface DialogAction {
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

export interface DialogOptions {
  title: string;
  message?: string;
  /** With none, the dialog only informs. */
  actions?: DialogAction[];
}

export interface Feedback {
  showDialog(options: DialogOptions): void;
  showToast(text: string, action?: DialogAction): void;
  /** Shows a failure of `task` as a toast, and otherwise `successText`. Resolves with whether it succeeded. */
  runWithFeedback(task: Promise<unknown>, successText?: string): Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useFeedback needs a FeedbackProvider');
  return feedback;
}
