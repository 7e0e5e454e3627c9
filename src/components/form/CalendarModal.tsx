import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ar, DatePickerModal, de, enGB, es, fr, registerTranslation, ukUA } from 'react-native-paper-dates';

import { toCalendarDate, toLocalDate } from '../../../models/dates';
import { INTERFACE_LANGUAGES, LANGUAGE_INFO } from '../../../models/languages';
import type { CalendarDate } from '../../../models/primitives';
import { useLanguage } from '../../hooks/useLanguage';
import { DirectionView } from '../ui/DirectionView';

const PICKER_TRANSLATIONS = { en: enGB, es, fr, de, uk: ukUA, ar };
for (const language of INTERFACE_LANGUAGES) {
  registerTranslation(LANGUAGE_INFO[language].locale, PICKER_TRANSLATIONS[language]);
}

export interface DateSelection {
  start: CalendarDate | null;
  end?: CalendarDate | null;
}

interface CalendarModalProps {
  /** A selection with an `end`, even a `null` one, picks a range. */
  selection: DateSelection;
  earliestDate?: CalendarDate;
  onConfirm(selection: DateSelection): void;
  onClose(): void;
}

const toPickerDate = (date?: CalendarDate | null): Date | undefined => (date ? toLocalDate(date) : undefined);
const fromPickerDate = (date?: Date): CalendarDate | null => (date ? toCalendarDate(date) : null);

export function CalendarModal({
  selection,
  earliestDate,
  onConfirm,
  onClose,
}: CalendarModalProps): ReactNode {
  const { t } = useTranslation();
  const sharedProps = {
    visible: true,
    locale: LANGUAGE_INFO[useLanguage()].locale,
    saveLabel: t('common.done'),
    validRange: { startDate: toPickerDate(earliestDate) },
    startWeekOnMonday: true,
    // The field itself takes typed dates.
    allowEditing: false,
    onDismiss: onClose,
  };

  function confirmSelection(start?: Date, end?: Date): void {
    onClose();
    onConfirm({ start: fromPickerDate(start), end: fromPickerDate(end) });
  }

  return (
    // The picker's month pager works only left to right.
    <DirectionView direction="ltr" style={{ position: 'absolute' }}>
      {selection.end === undefined ? (
        <DatePickerModal
          {...sharedProps}
          mode="single"
          date={toPickerDate(selection.start)}
          onConfirm={({ date }) => confirmSelection(date)}
        />
      ) : (
        <DatePickerModal
          {...sharedProps}
          mode="range"
          startDate={toPickerDate(selection.start)}
          endDate={toPickerDate(selection.end)}
          onConfirm={({ startDate, endDate }) => confirmSelection(startDate, endDate)}
        />
      )}
    </DirectionView>
  );
}
