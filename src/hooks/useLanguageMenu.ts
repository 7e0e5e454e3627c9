import { useTranslation } from 'react-i18next';

import { INTERFACE_LANGUAGES, type InterfaceLanguage, LANGUAGE_INFO } from '../../models/languages';
import { activateLanguage } from '../i18n/i18n';
import { useAppDispatch } from '../store/hooks';
import { setPreferences } from '../store/preferencesSlice';

import { useFeedback } from './useFeedback';
import { useLanguage } from './useLanguage';

export function useLanguageMenu(): { languageName: string; openLanguageMenu(): void } {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showDialog, runWithFeedback } = useFeedback();

  async function changeLanguage(language: InterfaceLanguage): Promise<void> {
    await activateLanguage(language);
    dispatch(setPreferences({ language }));
  }

  return {
    languageName: LANGUAGE_INFO[useLanguage()].nativeName,
    openLanguageMenu: () =>
      showDialog({
        title: t('profile.language'),
        actions: INTERFACE_LANGUAGES.map((language) => ({
          label: LANGUAGE_INFO[language].nativeName,
          onPress: () => void runWithFeedback(changeLanguage(language)),
        })),
      }),
  };
}
