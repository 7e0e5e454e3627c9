import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '../states/EmptyState';

import { ThemeRoot } from './ThemeRoot';

export function StartupFailure({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ThemeRoot>
      <SafeAreaView>
        <EmptyState icon="error-outline" title={t('states.startFailedTitle')} hint={message} />
      </SafeAreaView>
    </ThemeRoot>
  );
}
