import { z } from 'zod';

import type { TextDirection } from './text';

export const INTERFACE_LANGUAGES = ['en', 'es', 'fr', 'de', 'uk', 'ar'] as const;
export const interfaceLanguageSchema = z.enum(INTERFACE_LANGUAGES);
export type InterfaceLanguage = z.infer<typeof interfaceLanguageSchema>;

interface LanguageInfo {
  nativeName: string;
  direction: TextDirection;
  decimalSeparator: '.' | ',';
  groupSeparator: string;
  /** The `Intl` locale. Arabic keeps Western digits, which match the destination's forms and prices. */
  locale: string;
}

export const LANGUAGE_INFO: Record<InterfaceLanguage, LanguageInfo> = {
  en: {
    nativeName: 'English',
    direction: 'ltr',
    decimalSeparator: '.',
    groupSeparator: ',',
    locale: 'en-GB',
  },
  es: { nativeName: 'Español', direction: 'ltr', decimalSeparator: ',', groupSeparator: '.', locale: 'es' },
  fr: {
    nativeName: 'Français',
    direction: 'ltr',
    decimalSeparator: ',',
    groupSeparator: '\u00A0',
    locale: 'fr',
  },
  de: { nativeName: 'Deutsch', direction: 'ltr', decimalSeparator: ',', groupSeparator: '.', locale: 'de' },
  uk: {
    nativeName: 'Українська',
    direction: 'ltr',
    decimalSeparator: ',',
    groupSeparator: '\u00A0',
    locale: 'uk',
  },
  ar: {
    nativeName: 'العربية',
    direction: 'rtl',
    decimalSeparator: '.',
    groupSeparator: ',',
    locale: 'ar-u-nu-latn',
  },
};
