import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isRetryable } from '../../../models/errors';
import { useFeedback } from '../../hooks/useFeedback';
import { toErrorInfo } from '../../services/firebase/toErrorInfo';
import { Button } from '../ui/Button';

export const REQUEST_ACTION_KINDS = ['withdraw', 'cancel', 'decline', 'accept', 'confirm'] as const;
export type RequestActionKind = (typeof REQUEST_ACTION_KINDS)[number];

/** Asks first when the action ends the request, and offers Retry after a failure that may pass. */
export function RequestActionButton({
  kind,
  perform,
}: {
  kind: RequestActionKind;
  perform(): Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  const label = t(`requests.actions.${kind}`);
  const endsRequest = kind !== 'accept' && kind !== 'confirm';

  async function runAction(): Promise<void> {
    setIsRunning(true);
    const error = await perform().then(() => null, toErrorInfo);
    setIsRunning(false);
    if (!error) return;
    const actions = isRetryable(error) ? [{ label: t('common.retry'), onPress: runAction }] : [];
    showDialog({ title: t('requests.failedTitle'), message: t(`errors.${error.code}`), actions });
  }

  function confirmAction(): void {
    showDialog({
      title: t('requests.confirmTitle'),
      message: t('requests.confirmMessage'),
      actions: [{ label, isDestructive: true, onPress: runAction }],
    });
  }

  return (
    <Button
      label={label}
      variant={endsRequest ? 'danger' : 'primary'}
      isCompact
      isGrowing
      isLoading={isRunning}
      onPress={endsRequest ? confirmAction : runAction}
    />
  );
}
