import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CONTENT_LANGUAGE } from '../../../models/content';
import type { GuideTranslation } from '../../../models/translation';
import type { QueryState } from '../../hooks/queryState';
import { ReadingLanguagePicker } from '../translation/ReadingLanguagePicker';
import { TranslationError } from '../translation/TranslationError';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface GuideTranslationBarProps {
  query: QueryState<GuideTranslation>;
  /** `null` shows the original. */
  onChangeLanguage(language: string | null): void;
}

export function GuideTranslationBar({ query, onChangeLanguage }: GuideTranslationBarProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    // Clearing the language lets the same choice start a failed translation again.
    onChangeLanguage(null);
    setIsPickerOpen(true);
  }

  if (query.currentData) {
    const action = { label: t('translate.showOriginal'), onPress: () => onChangeLanguage(null) };
    return <Notice tone="warning" icon="translate" text={t('guides.machineTranslation')} action={action} />;
  }
  return (
    <>
      <Button
        label={t('guides.translate')}
        icon="translate"
        variant="tonal"
        isCompact
        isLoading={query.isFetching}
        onPress={openPicker}
      />
      {!query.isFetching && <TranslationError error={query.error} />}
      {isPickerOpen && (
        <ReadingLanguagePicker
          sourceLang={CONTENT_LANGUAGE}
          onSelect={onChangeLanguage}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
