import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefresh } from '../../hooks/useRefresh';
import { Notice } from '../ui/Notice';

/** Says that the screen shows a stored copy. `error` is that of the refresh. */
export function StaleNotice({ error }: { error?: unknown }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refresh = useRefresh();
  if (!isOnline) return <Notice tone="neutral" icon="cloud-off" text={t('states.offline')} />;
  if (!error) return null;
  return (
    <Notice
      tone="neutral"
      icon="cloud-off"
      text={t('states.refreshFailed')}
      action={{ label: t('common.retry'), onPress: refresh }}
    />
  );
}
