import { type FieldValues, useController } from 'react-hook-form';

import type { FieldProps } from './FieldFrame';

interface Selection {
  selectedValues: string[];
  isMultiple: boolean;
  onPressOption(value: string): void;
}

/** Binds a list of options to a field. A field that holds an array takes several. */
export function useSelection<Input extends FieldValues, Output>({
  control,
  name,
}: FieldProps<Input, Output>): { selection: Selection; error?: string } {
  const { field, fieldState } = useController({ control, name });
  const isMultiple = Array.isArray(field.value);
  const selectedValues: string[] = [field.value ?? []].flat();

  function onPressOption(value: string): void {
    const otherValues = selectedValues.filter((selectedValue) => selectedValue !== value);
    // The option with an empty value clears an optional field.
    if (!isMultiple) field.onChange(value || null);
    else field.onChange(selectedValues.includes(value) ? otherValues : [...otherValues, value]);
  }

  return { selection: { selectedValues, isMultiple, onPressOption }, error: fieldState.error?.message };
}
