import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { toErrorInfo } from '../services/firebase/toErrorInfo';

export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => t(`errors.${toErrorInfo(error).code}`), [t]);
}
