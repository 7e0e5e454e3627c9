import { useTranslation } from 'react-i18next';

import type { InterfaceLanguage } from '../../models/languages';
import { type Formatter, getFormatter } from '../i18n/formatter';

export function useLanguage(): InterfaceLanguage {
  return useTranslation().i18n.language as InterfaceLanguage;
}

export function useFormatter(): Formatter {
  return getFormatter(useLanguage());
}
