import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ar, Calendar, de, enGB, es, fr, registerTranslation, ukUA } from 'react-native-paper-dates';

import { toCalendarDate, toLocalDate } from '../../../models/dates';
import { INTERFACE_LANGUAGES, LANGUAGE_INFO } from '../../../models/languages';
import type { CalendarDate } from '../../../models/primitives';
import { useFormatter, useLanguage } from '../../hooks/useLanguage';
import { SPACING } from '../../theme/tokens';
import { Overlay } from '../overlay/Overlay';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { DirectionView } from '../ui/DirectionView';
import { Row } from '../ui/Stack';

const PICKER_TRANSLATIONS = { en: enGB, es, fr, de, uk: ukUA, ar };
for (const language of INTERFACE_LANGUAGES) {
  registerTranslation(LANGUAGE_INFO[language].locale, PICKER_TRANSLATIONS[language]);
}

export interface DateSelection {
  start: CalendarDate | null;
  end: CalendarDate | null;
}

interface CalendarModalProps {
  title: string;
  isRange: boolean;
  initialSelection: DateSelection;
  earliestDate?: CalendarDate;
  onConfirm(selection: DateSelection): void;
  onClose(): void;
}

const toPickerDate = (date?: CalendarDate | null): Date | undefined => (date ? toLocalDate(date) : undefined);
const fromPickerDate = (date?: Date): CalendarDate | null => (date ? toCalendarDate(date) : null);

export function CalendarModal({
  title,
  isRange,
  initialSelection,
  earliestDate,
  onConfirm,
  onClose,
}: CalendarModalProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [selection, setSelection] = useState(initialSelection);
  const selectionText = [selection.start, selection.end]
    .flatMap((date) => (date ? formatDate(date) : []))
    .join(' – ');
  const sharedProps = {
    locale: LANGUAGE_INFO[useLanguage()].locale,
    validRange: { startDate: toPickerDate(earliestDate) },
    startWeekOnMonday: true,
  };

  return (
    <Overlay label={title} onDismiss={onClose} style={styles.card}>
      <AppText role="heading" variant="title" style={styles.inset}>
        {selectionText || title}
      </AppText>
      {/* The library's month pager works only left to right. */}
      <DirectionView direction="ltr" style={styles.calendar}>
        {isRange ? (
          <Calendar
            {...sharedProps}
            mode="range"
            startDate={toPickerDate(selection.start)}
            endDate={toPickerDate(selection.end)}
            onChange={({ startDate, endDate }) =>
              setSelection({ start: fromPickerDate(startDate), end: fromPickerDate(endDate) })
            }
          />
        ) : (
          <Calendar
            {...sharedProps}
            mode="single"
            date={toPickerDate(selection.start)}
            onChange={({ date }) => setSelection({ start: fromPickerDate(date), end: null })}
          />
        )}
      </DirectionView>
      <Row isWrapping style={styles.inset}>
        <Button label={t('common.cancel')} variant="text" isGrowing onPress={onClose} />
        <Button label={t('common.done')} isGrowing onPress={() => onConfirm(selection)} />
      </Row>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  // Seven days of 44 points need nearly the whole width of a small phone.
  card: {
    flex: 1,
    width: '97%',
    maxWidth: 366,
    maxHeight: 560,
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  inset: { marginHorizontal: SPACING.lg },
  calendar: { flex: 1, overflow: 'hidden' },
});
