import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '../../../models/errors';
import { toErrorInfo } from '../../services/firebase/toErrorInfo';
import { Notice } from '../ui/Notice';

export function TranslationError({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const info = toErrorInfo(error);
  const text = isConnectionError(info) ? t('translate.needsConnection') : t(`errors.${info.code}`);
  return <Notice isAlert tone="danger" icon="error-outline" text={text} />;
}
