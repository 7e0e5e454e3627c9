import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useLanguage';
import { OptionPicker, type OptionPickerProps } from '../overlay/OptionPicker';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

import { FieldFrame, type FieldProps, useFieldBoxStyles } from './FieldFrame';
import { useSelection } from './useSelection';

type PickerFieldProps<Input extends FieldValues, Output> = FieldProps<Input, Output> &
  Pick<OptionPickerProps, 'options' | 'query'> & {
    /** Names a selected value. By default the option's label does, which needs the options to have loaded. */
    getValueLabel?(value: string): string;
  };

/** A field that opens a searchable list. */
export function PickerField<Input extends FieldValues, Output>(
  props: PickerFieldProps<Input, Output>,
): ReactNode {
  const { label, hint, options, query, getValueLabel } = props;
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const boxStyles = useFieldBoxStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { selection, error } = useSelection(props);
  const valueLabels = selection.selectedValues.map(
    (value) => getValueLabel?.(value) ?? options.find((option) => option.value === value)?.label ?? value,
  );
  const valueText = formatList(valueLabels) || t('form.choose');

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        style={[boxStyles.box, error !== undefined && boxStyles.invalid]}
      >
        <Column isFlexible>
          <AppText color={valueLabels.length > 0 ? 'text' : 'muted'}>{valueText}</AppText>
        </Column>
        <Icon name="expand-more" />
      </Touchable>
      {isOpen && (
        <OptionPicker
          {...selection}
          title={label}
          options={options}
          query={query}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
