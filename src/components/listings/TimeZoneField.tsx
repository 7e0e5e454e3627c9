import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '../form/FieldFrame';
import { PickerField } from '../form/PickerField';

/** Shown only in a country with several time zones. */
export function TimeZoneField<Input extends FieldValues, Output>({
  timeZones,
  ...props
}: Omit<FieldProps<Input, Output>, 'label'> & { timeZones: string[] }): ReactNode {
  const { t } = useTranslation();
  if (timeZones.length === 1) return null;
  const options = timeZones.map((value) => ({ value, label: value.replace(/.*\//, '').replace(/_/g, ' ') }));
  return (
    <PickerField
      {...props}
      label={t('listings.timeZone')}
      hint={t('listings.timeZoneHint')}
      options={options}
    />
  );
}
