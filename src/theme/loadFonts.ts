import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { Rubik_600SemiBold } from '@expo-google-fonts/rubik/600SemiBold';
import { loadAsync } from 'expo-font';

import { FONT } from './tokens';

/** Never rejects: the app is usable in the system font. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT.regular]: Rubik_400Regular,
    [FONT.medium]: Rubik_500Medium,
    [FONT.bold]: Rubik_600SemiBold,
  }).catch((error: unknown) => console.warn('The fonts could not be loaded', error));
}
