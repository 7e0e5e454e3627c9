import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AUTO_DETECT } from '../../../models/translation';
import { useTranslateTextMutation } from '../../store/translationApi';
import { ReadingLanguagePicker } from '../translation/ReadingLanguagePicker';
import { TranslationError } from '../translation/TranslationError';
import { Notice } from '../ui/Notice';

/** Asks for a language, then shows `text` in it. The result is not added to the translation history. */
export function MessageTranslation({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(true);
  const [translateText, { data, error, isLoading }] = useTranslateTextMutation();
  if (isPickerOpen) {
    return (
      <ReadingLanguagePicker
        onSelect={(targetLang) =>
          void translateText({ sourceText: text, sourceLang: AUTO_DETECT, targetLang })
        }
        onClose={() => setIsPickerOpen(false)}
      />
    );
  }
  if (!data && !isLoading) return <TranslationError error={error} />;
  return (
    <Notice
      icon="translate"
      title={t('translate.machineLabel')}
      text={data?.resultText ?? t('common.loading')}
    />
  );
}
