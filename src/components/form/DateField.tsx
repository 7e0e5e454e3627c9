import { type ReactNode, useState } from 'react';
import { type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseTypedDate } from '../../../models/dates';
import type { CalendarDate } from '../../../models/primitives';
import { useFormatter } from '../../hooks/useLanguage';
import { createLazyComponent } from '../layout/lazyComponent';
import { IconButton } from '../ui/IconButton';

import type { DateSelection } from './CalendarModal';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

const CalendarModal = createLazyComponent(async () => (await import('./CalendarModal')).CalendarModal);

interface DateFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  earliestDate?: CalendarDate;
  /** The two fields of a range. The calendar then picks both at once. */
  range?: { start: Path<Input>; end: Path<Input> };
}

/** Takes a typed date or one from the calendar, and repeats it in words as it was understood. */
export function DateField<Input extends FieldValues, Output>({
  earliestDate,
  range,
  hint,
  ...fieldProps
}: DateFieldProps<Input, Output>): ReactNode {
  const { control, name } = fieldProps;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const startField = useController({ control, name: range?.start ?? name }).field;
  const endField = useController({ control, name: range?.end ?? name }).field;
  const start = parseTypedDate(startField.value);
  const end = parseTypedDate(endField.value);
  const date = name === startField.name ? start : end;

  function applySelection(selection: DateSelection): void {
    setIsCalendarOpen(false);
    startField.onChange(selection.start ?? '');
    if (range) endField.onChange(selection.end ?? '');
  }

  return (
    <>
      <TextField
        {...fieldProps}
        hint={date ? formatDate(date) : hint}
        placeholder={t('form.datePlaceholder')}
        keyboardType="numbers-and-punctuation"
        autoComplete="off"
        trailing={
          <IconButton
            icon="calendar-month"
            label={t('form.openCalendar')}
            variant="tonal"
            onPress={() => setIsCalendarOpen(true)}
          />
        }
      />
      {isCalendarOpen && (
        <CalendarModal
          title={fieldProps.label}
          isRange={range !== undefined}
          initialSelection={{ start, end: range ? end : null }}
          earliestDate={earliestDate}
          onConfirm={applySelection}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
