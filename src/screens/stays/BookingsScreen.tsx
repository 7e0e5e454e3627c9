import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { bookingSchema } from '../../../models/bookings';
import { Screen } from '../../components/layout/Screen';
import { BookingList } from '../../components/requests/BookingList';
import type { RequestStatus } from '../../components/requests/RequestCard';
import { StatusTabs } from '../../components/requests/StatusTabs';

export function BookingsScreen(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<RequestStatus>();
  return (
    <Screen
      title={t('bookings.title')}
      headerContent={
        <StatusTabs statuses={bookingSchema.shape.status.options} status={status} onChange={setStatus} />
      }
    >
      <BookingList side="sent" status={status} />
    </Screen>
  );
}
