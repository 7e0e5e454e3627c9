import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ApplicationList } from '../../components/requests/ApplicationList';
import type { RequestStatus } from '../../components/requests/RequestCard';
import { StatusTabs } from '../../components/requests/StatusTabs';

export function ApplicationsScreen(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<RequestStatus>();
  return (
    <Screen
      title={t('applications.title')}
      headerContent={
        <StatusTabs
          statuses={['pending', 'accepted', 'declined', 'withdrawn']}
          status={status}
          onChange={setStatus}
        />
      }
    >
      <ApplicationList side="sent" status={status} />
    </Screen>
  );
}
