import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Booking, countNights, hasCheckInPassed, isBookingActive } from '../../../models/bookings';
import { useFormatter } from '../../hooks/useLanguage';
import { useMemberId } from '../../hooks/useSession';
import {
  type RequestFilter,
  useBookingsInfiniteQuery,
  useChangeBookingMutation,
} from '../../store/requestApi';
import { PagedList } from '../lists/PagedList';
import { IconLine } from '../ui/IconLine';
import { Column } from '../ui/Stack';

import { type RequestActions, RequestCard } from './RequestCard';

export function BookingList({ side, status }: Omit<RequestFilter, 'memberId'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const [changeBooking] = useChangeBookingMutation();

  function getActions(booking: Booking): RequestActions {
    const { id } = booking;
    if (side === 'sent') {
      const canCancel = isBookingActive(booking) && !hasCheckInPassed(booking);
      return canCancel ? { cancel: () => changeBooking({ id, status: 'cancelled' }).unwrap() } : {};
    }
    if (booking.status !== 'requested') return {};
    return {
      confirm: () => changeBooking({ id, status: 'confirmed' }).unwrap(),
      decline: () => changeBooking({ id, status: 'declined' }).unwrap(),
    };
  }

  return (
    <PagedList
      query={useBookingsInfiniteQuery({ memberId: useMemberId(), side, status })}
      empty={{ icon: 'event-note', title: t('requests.emptyTitle'), hint: t(`bookings.emptyHint.${side}`) }}
      renderItem={(booking) => (
        <RequestCard
          title={booking.title}
          status={booking.status}
          otherMemberId={side === 'sent' ? booking.ownerId : booking.guestId}
          createdAt={booking.createdAt}
          hasTie={isBookingActive(booking)}
          actions={getActions(booking)}
        >
          <Column gap="xs">
            <IconLine
              icon="event"
              text={`${formatDate(booking.checkIn)} – ${formatDate(booking.checkOut)}`}
            />
            <IconLine icon="group" text={t('bookings.guestCount', { count: booking.guests })} />
            <IconLine
              icon="payments"
              text={t('bookings.total', {
                count: countNights(booking),
                total: formatMoney(booking.total, booking.currency),
              })}
            />
          </Column>
        </RequestCard>
      )}
    />
  );
}
