import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ChipGroup, type ChipOption } from '../ui/Chips';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { useSelection } from './useSelection';

export function ChipField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output> & { options: ChipOption<string>[] },
): ReactNode {
  const { selection, error } = useSelection(props);
  return (
    <FieldFrame label={props.label} hint={props.hint} error={error}>
      <ChipGroup {...selection} label={props.label} options={props.options} />
    </FieldFrame>
  );
}
