import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Contact, contactSchema } from '../../../models/signIn';
import { useAppForm } from '../../hooks/useAppForm';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';

interface ContactStepProps {
  initialContact: Contact;
  onSubmit(contact: Contact): Promise<void>;
}

export function ContactStep({ initialContact, onSubmit }: ContactStepProps): ReactNode {
  const { t } = useTranslation();
  const form = useAppForm({ schema: contactSchema, defaultValues: initialContact, onSubmit });
  const inputType = initialContact.kind === 'email' ? 'email' : 'tel';
  return (
    <>
      <TextField
        control={form.control}
        name="address"
        label={t(`signIn.address.${initialContact.kind}`)}
        hint={inputType === 'tel' ? t('signIn.phoneHint') : undefined}
        inputMode={inputType}
        autoComplete={inputType}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('signIn.sendCode')} />
    </>
  );
}
