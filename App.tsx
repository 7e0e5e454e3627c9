import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Provider } from 'react-redux';

import { BackgroundNotices } from './src/components/app/BackgroundNotices';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { StartupFailure } from './src/components/app/StartupFailure';
import { ThemeRoot } from './src/components/app/ThemeRoot';
import { FeedbackProvider } from './src/components/overlay/FeedbackProvider';
import { activateLanguage, getDeviceLanguage } from './src/i18n/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { type Backend, setBackend } from './src/services/firebase/backend';
import type { AppStore } from './src/store/createStore';
import { startStore } from './src/store/startStore';
import { loadFonts } from './src/theme/loadFonts';

void SplashScreen.preventAutoHideAsync();

async function startApp(backend: Backend): Promise<AppStore> {
  setBackend(backend);
  const [store] = await Promise.all([startStore(), loadFonts()]);
  await activateLanguage(store.getState().preferences.language ?? getDeviceLanguage());
  return store;
}

/** `backend` comes from the entry point, which decides what the app connects to. */
export function App({ backend }: { backend: Backend }): ReactNode {
  const { t } = useTranslation();
  const [store, setStore] = useState<AppStore | 'failed' | null>(null);

  useEffect(() => {
    startApp(backend).then(setStore, () => setStore('failed'));
  }, [backend]);

  if (store === null) return null;
  if (store === 'failed') return <StartupFailure message={t('states.startFailedHint')} />;
  return (
    <Provider store={store}>
      <ThemeRoot>
        <ErrorBoundary>
          <FeedbackProvider>
            <RootNavigator />
            <BackgroundNotices />
          </FeedbackProvider>
        </ErrorBoundary>
      </ThemeRoot>
    </Provider>
  );
}
