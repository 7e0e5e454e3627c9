import { countDaysBetween, getToday, toCalendarDate, toLocalDate } from '../../models/dates';
import { type InterfaceLanguage, LANGUAGE_INFO } from '../../models/languages';
import type { CalendarDate } from '../../models/primitives';

import { getNames, i18n, type NameKind } from './i18n';

export interface Option<T extends string = string> {
  value: T;
  label: string;
}

export interface Formatter {
  formatDate(date: CalendarDate): string;
  formatTime(timestamp: number): string;
  /** "Today", "Yesterday" or the date. */
  formatDay(timestamp: number): string;
  /** The time for today, otherwise the day. */
  formatTimestamp(timestamp: number): string;
  formatDecimal(amount: string): string;
  formatMoney(amount: string, currency: string): string;
  formatList(items: string[]): string;
  getName(kind: NameKind, code: string, fallback?: string): string;
  /** Sorted by name. Lists every known code unless `codes` is given. */
  listNameOptions(kind: NameKind, codes?: string[]): Option[];
}

const formatters = new Map<InterfaceLanguage, Formatter>();

function createFormatter(language: InterfaceLanguage): Formatter {
  const { locale, decimalSeparator, groupSeparator } = LANGUAGE_INFO[language];
  const dateFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'long', year: 'numeric' });
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });

  const formatter: Formatter = {
    formatDate: (date) => dateFormat.format(toLocalDate(date)),
    formatTime: (timestamp) => timeFormat.format(timestamp),
    formatDay(timestamp) {
      const ageInDays = countDaysBetween(toCalendarDate(timestamp), getToday());
      if (ageInDays === 0) return i18n.t('common.today');
      return ageInDays === 1 ? i18n.t('common.yesterday') : dateFormat.format(timestamp);
    },
    formatTimestamp: (timestamp) =>
      toCalendarDate(timestamp) === getToday()
        ? formatter.formatTime(timestamp)
        : formatter.formatDay(timestamp),
    // Intl.NumberFormat on Hermes takes only floats, which lose the last digits of a large amount.
    formatDecimal(amount) {
      const [integerPart = '', fractionPart] = amount.split('.');
      const groupedDigits = integerPart.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
      return fractionPart ? groupedDigits + decimalSeparator + fractionPart : groupedDigits;
    },
    formatMoney: (amount, currency) => `${formatter.formatDecimal(amount)} ${currency}`,
    formatList: (items) => items.join(i18n.t('common.listSeparator')),
    getName: (kind, code, fallback = code) => getNames(language, kind)[code] ?? fallback,
    listNameOptions(kind, codes = Object.keys(getNames(language, kind))) {
      const collator = new Intl.Collator(locale);
      const options = codes.map((value) => ({ value, label: formatter.getName(kind, value) }));
      return options.sort((a, b) => collator.compare(a.label, b.label));
    },
  };
  return formatter;
}

/** Formatters are shared, because creating an `Intl` object is slow on Android. */
export function getFormatter(language: InterfaceLanguage): Formatter {
  const formatter = formatters.get(language) ?? createFormatter(language);
  formatters.set(language, formatter);
  return formatter;
}
