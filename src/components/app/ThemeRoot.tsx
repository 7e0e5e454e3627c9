import { MaterialIcons } from '@react-native-vector-icons/material-icons';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { LANGUAGE_INFO } from '../../../models/languages';
import { useLanguage } from '../../hooks/useLanguage';
import { createPaperTheme } from '../../theme/libraryThemes';
import { createThemedStyles, useIsDark, usePalette } from '../../theme/themedStyles';
import { MAX_CONTENT_WIDTH } from '../../theme/tokens';
import { DirectionView } from '../ui/DirectionView';
import type { IconName } from '../ui/Icon';

// Paper and its date picker name icons of another font. The app ships only Material Icons.
const PAPER_ICON_NAMES: Record<string, IconName> = {
  'menu-down': 'arrow-drop-down',
  'menu-up': 'arrow-drop-up',
  'chevron-down': 'expand-more',
  'chevron-up': 'expand-less',
};

const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }): ReactNode => (
    <MaterialIcons
      aria-hidden
      name={PAPER_ICON_NAMES[name] ?? (name as IconName)}
      size={size}
      color={color}
    />
  ),
};

/** Applies the theme and the reading direction, and centres the app on a wide screen. */
export function ThemeRoot({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const isDark = useIsDark();
  const paperTheme = useMemo(() => createPaperTheme(palette, isDark), [palette, isDark]);
  return (
    <SafeAreaProvider>
      <DirectionView
        direction={LANGUAGE_INFO[useLanguage()].direction}
        style={styles.page}
        onLayout={hideSplashScreen}
      >
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          <StatusBar style="auto" />
          <SafeAreaView edges={['left', 'right']} style={styles.column}>
            {children}
          </SafeAreaView>
        </PaperProvider>
      </DirectionView>
    </SafeAreaProvider>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));
