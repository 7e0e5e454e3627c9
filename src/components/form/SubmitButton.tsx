import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ErrorCode, isConnectionError, isRetryable } from '../../../models/errors';
import type { AppForm } from '../../hooks/useAppForm';
import { reconnectFirestore } from '../../services/firebase/reconnect';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface SubmitButtonProps<Input extends FieldValues, Output> {
  form: AppForm<Input, Output>;
  label: string;
  /** Replaces the general text for a failed connection, and keeps `label` on the button. */
  offlineText?: string;
}

/** Shows a spinner while submitting, then any error that belongs to no field, and Retry when that can help. */
export function SubmitButton<Input extends FieldValues, Output>({
  form,
  label,
  offlineText,
}: SubmitButtonProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const error = errors.root && { code: errors.root.type as ErrorCode };
  const customText = error && isConnectionError(error) ? offlineText : undefined;
  const errorText = customText ?? errors.root?.message;
  const offersRetry = error && isRetryable(error) && !customText;

  function handlePress(): void {
    if (error && isConnectionError(error)) void reconnectFirestore();
    form.submit();
  }

  return (
    <>
      {errorText && !isSubmitting ? (
        <Notice isAlert tone="danger" icon="error-outline" text={errorText} />
      ) : null}
      <Button
        label={offersRetry ? t('common.retry') : label}
        isLoading={isSubmitting}
        onPress={handlePress}
      />
    </>
  );
}
