import './pluralRules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { type InterfaceLanguage, interfaceLanguageSchema } from '../../models/languages';

import { applyPlatformLanguage } from './direction';
import englishTexts from './locales/en.json';
import englishNames from './names/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishTexts };
  }
}

export type NameKind = keyof typeof englishNames;
type JsonModule = Promise<{ default: object }>;

const LOADERS: Record<Exclude<InterfaceLanguage, 'en'>, () => [texts: JsonModule, names: JsonModule]> = {
  es: () => [import('./locales/es.json'), import('./names/es.json')],
  fr: () => [import('./locales/fr.json'), import('./names/fr.json')],
  de: () => [import('./locales/de.json'), import('./names/de.json')],
  uk: () => [import('./locales/uk.json'), import('./names/uk.json')],
  ar: () => [import('./locales/ar.json'), import('./names/ar.json')],
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: englishTexts, names: englishNames } },
  // React renders text as text, so escaping would only show "N&#39;Diaye".
  interpolation: { escapeValue: false },
});

export function getDeviceLanguage(): InterfaceLanguage {
  const languages = getLocales().flatMap(
    ({ languageCode }) => interfaceLanguageSchema.safeParse(languageCode).data ?? [],
  );
  return languages[0] ?? 'en';
}

export async function activateLanguage(language: InterfaceLanguage): Promise<void> {
  if (language !== 'en') {
    const [texts, names] = await Promise.all(LOADERS[language]());
    i18n.addResourceBundle(language, 'translation', texts.default);
    i18n.addResourceBundle(language, 'names', names.default);
  }
  applyPlatformLanguage(language);
  await i18n.changeLanguage(language);
}

/** Returns the names of countries, languages or currencies by code. Hermes has no Intl.DisplayNames. */
export function getNames(language: InterfaceLanguage, kind: NameKind): Record<string, string> {
  return i18n.getResource(language, 'names', kind);
}
