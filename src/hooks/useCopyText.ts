import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useFeedback } from './useFeedback';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { runWithFeedback } = useFeedback();
  return (text) => void runWithFeedback(setStringAsync(text), t('common.copied'));
}
