import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { newProfileFormSchema } from '../../../models/member';
import { useAppForm } from '../../hooks/useAppForm';
import { CheckboxField } from '../form/CheckboxField';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Column } from '../ui/Stack';

export function NewProfileStep({ onSubmit }: { onSubmit(displayName: string): Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useAppForm({
    schema: newProfileFormSchema,
    defaultValues: { displayName: '', isAdult: false, acceptsRules: false },
    onSubmit: ({ displayName }) => onSubmit(displayName),
  });
  return (
    <>
      <TextField
        control={form.control}
        name="displayName"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        autoComplete="nickname"
        autoFocus
      />
      <Column gap="xs">
        <CheckboxField control={form.control} name="isAdult" label={t('signIn.isAdult')} />
        <CheckboxField control={form.control} name="acceptsRules" label={t('signIn.acceptsRules')} />
        <Button
          label={t('signIn.readRules')}
          variant="text"
          isCompact
          onPress={() => navigation.navigate('CommunityRules')}
        />
      </Column>
      <SubmitButton form={form} label={t('signIn.createAccount')} />
    </>
  );
}
