import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setPreferences } from '../../store/preferencesSlice';
import { OptionPicker } from '../overlay/OptionPicker';

import { useTranslationLanguages } from './useTranslationLanguages';

interface ReadingLanguagePickerProps {
  sourceLang?: string;
  onSelect(language: string): void;
  onClose(): void;
}

/** Asks which language to translate into. The last choice comes first. */
export function ReadingLanguagePicker({
  sourceLang,
  onSelect,
  onClose,
}: ReadingLanguagePickerProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const interfaceLanguage = useLanguage();
  const preferredLanguage = useAppSelector((state) => state.preferences.readingLanguage) ?? interfaceLanguage;
  const { query, listOptions } = useTranslationLanguages();
  const options = listOptions(sourceLang).sort(
    (a, b) => Number(b.value === preferredLanguage) - Number(a.value === preferredLanguage),
  );
  return (
    <OptionPicker
      title={t('translate.into')}
      options={options}
      query={query}
      onClose={onClose}
      onPressOption={(readingLanguage) => {
        dispatch(setPreferences({ readingLanguage }));
        onSelect(readingLanguage);
      }}
    />
  );
}
