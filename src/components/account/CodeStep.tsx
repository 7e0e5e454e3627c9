import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { codeProofSchema } from '../../../models/signIn';
import { isolateLeftToRight } from '../../../models/text';
import { useAppForm } from '../../hooks/useAppForm';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { useLayoutDirection } from '../ui/DirectionView';
import { Notice } from '../ui/Notice';

const codeFormSchema = codeProofSchema.pick({ code: true });

export function CodeStep({
  address,
  onSubmit,
}: {
  address: string;
  onSubmit(code: string): Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => onSubmit(code),
  });
  return (
    <>
      <Notice
        icon="mark-email-read"
        text={t('signIn.codeSent', { address: isolateLeftToRight(address, useLayoutDirection()) })}
      />
      <TextField
        control={form.control}
        name="code"
        label={t('signIn.codeLabel')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('common.continue')} />
    </>
  );
}
