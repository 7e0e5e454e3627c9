import type { ViewProps } from 'react-native';

import type { InterfaceLanguage } from '../../models/languages';
import type { TextDirection } from '../../models/text';

export function getDirectionProps(direction: TextDirection): ViewProps & { dir: TextDirection } {
  return { dir: direction };
}

export function getTextAlign(textDirection: TextDirection): 'left' | 'right' {
  return textDirection === 'rtl' ? 'right' : 'left';
}

export function applyPlatformLanguage(language: InterfaceLanguage): void {
  document.documentElement.lang = language;
}
