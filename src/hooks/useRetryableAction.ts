import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isRetryable } from '../../models/errors';
import { toErrorInfo } from '../services/firebase/toErrorInfo';

import { useFeedback } from './useFeedback';

/** Runs a call that has no form. A failure opens a dialog, with Retry when that can help. */
export function useRetryableAction(action: () => Promise<void>): {
  isRunning: boolean;
  runAction(): Promise<void>;
} {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(): Promise<void> {
    setIsRunning(true);
    const error = await action().then(() => null, toErrorInfo);
    setIsRunning(false);
    if (!error) return;
    const actions = isRetryable(error) ? [{ label: t('common.retry'), onPress: runAction }] : [];
    showDialog({ title: t('requests.failedTitle'), message: t(`errors.${error.code}`), actions });
  }

  return { isRunning, runAction };
}
