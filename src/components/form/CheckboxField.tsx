import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '../ui/Checkbox';
import { ErrorText } from '../ui/ErrorText';
import { Column } from '../ui/Stack';

import type { FieldProps } from './FieldFrame';

export function CheckboxField<Input extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <Column gap="none">
      <Checkbox label={label} isChecked={field.value} onChange={field.onChange} />
      {fieldState.error && <ErrorText text={t('form.mustConfirm')} />}
    </Column>
  );
}
