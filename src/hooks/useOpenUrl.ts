import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { useCopyText } from './useCopyText';
import { useFeedback } from './useFeedback';

/** Returns a function that opens a web address in the in-app browser. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const copyText = useCopyText();
  return (url) => {
    openBrowserAsync(url, { windowFeatures: { noopener: true, noreferrer: true } }).catch(() =>
      showDialog({
        title: t('links.openFailed'),
        message: url,
        actions: [{ label: t('links.copy'), onPress: () => copyText(url) }],
      }),
    );
  };
}
