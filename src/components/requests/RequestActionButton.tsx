import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../hooks/useFeedback';
import { useRetryableAction } from '../../hooks/useRetryableAction';
import { Button } from '../ui/Button';

export const REQUEST_ACTION_KINDS = ['withdraw', 'cancel', 'decline', 'accept', 'confirm'] as const;
export type RequestActionKind = (typeof REQUEST_ACTION_KINDS)[number];

/** Asks first when the action ends the request. */
export function RequestActionButton({
  kind,
  perform,
}: {
  kind: RequestActionKind;
  perform(): Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const { isRunning, runAction } = useRetryableAction(perform);
  const label = t(`requests.actions.${kind}`);
  const endsRequest = kind !== 'accept' && kind !== 'confirm';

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
