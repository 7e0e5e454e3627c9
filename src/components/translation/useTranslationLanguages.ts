import { useTranslation } from 'react-i18next';

import { AUTO_DETECT, type TranslationLanguage } from '../../../models/translation';
import type { QueryState } from '../../hooks/queryState';
import { useFormatter } from '../../hooks/useLanguage';
import type { Option } from '../../i18n/formatter';
import { SHARED_DATA_OPTIONS } from '../../store/api/api';
import { useTranslationLanguagesQuery } from '../../store/translationApi';

interface TranslationLanguages {
  query: QueryState<TranslationLanguage[]>;
  getLanguageName(code: string): string;
  /** Lists what `sourceLang` translates into or, for an unknown source, every language. */
  listOptions(sourceLang?: string): Option[];
}

export function useTranslationLanguages(): TranslationLanguages {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const query = useTranslationLanguagesQuery(undefined, SHARED_DATA_OPTIONS);
  const languages = query.currentData ?? [];
  const findLanguage = (code?: string): TranslationLanguage | undefined =>
    languages.find((language) => language.code === code);
  const getLanguageName = (code: string): string =>
    code === AUTO_DETECT ? t('translate.detect') : getName('languages', code, findLanguage(code)?.name);
  return {
    query,
    getLanguageName,
    listOptions: (sourceLang) =>
      (findLanguage(sourceLang)?.targets ?? languages.map(({ code }) => code))
        .filter((code) => code !== sourceLang)
        .map((value) => ({ value, label: getLanguageName(value) }))
        .sort((a, b) => a.label.localeCompare(b.label)),
  };
}
