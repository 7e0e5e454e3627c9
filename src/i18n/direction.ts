import { I18nManager, type ViewProps } from 'react-native';

import { type InterfaceLanguage, LANGUAGE_INFO } from '../../models/languages';
import type { TextDirection } from '../../models/text';

export function getDirectionProps(direction: TextDirection): ViewProps {
  return { style: { direction } };
}

/** React Native reads `left` as the start of the layout, and `right` as its end. */
export function getTextAlign(textDirection: TextDirection, layoutDirection: TextDirection): 'left' | 'right' {
  return textDirection === layoutDirection ? 'left' : 'right';
}

/** The app's own views mirror at once. Native views follow this setting from the next start. */
export function applyPlatformLanguage(language: InterfaceLanguage): void {
  const isRightToLeft = LANGUAGE_INFO[language].direction === 'rtl';
  I18nManager.allowRTL(isRightToLeft);
  I18nManager.forceRTL(isRightToLeft);
}
