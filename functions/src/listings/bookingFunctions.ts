import { type DocumentSnapshot, FieldValue, type Transaction } from 'firebase-admin/firestore';

import {
  areRangesOverlapping,
  bookingChangeSchema,
  bookingInputSchema,
  bookingSchema,
  findBookingProblems,
  getBookingTotal,
  hasCheckInPassed,
  isBookingActive,
} from '../../../models/bookings';
import type { CallInput } from '../../../models/calls';
import { AppError } from '../../../models/errors';
import { queryConfirmedBookingsEndingAfter } from '../../../models/queries';
import { staySchema } from '../../../models/stays';
import { syncTie, type Tie } from '../messaging/ties';
import { createMemberCallable } from '../shared/callable';
import {
  buildQuery,
  getRef,
  hashParts,
  parseSnapshot,
  requireDocument,
  runTransaction,
} from '../shared/database';
import type { Session } from '../shared/session';
import { changeStatus, type Transitions } from '../shared/statusChange';
import { createWriteTrigger } from '../shared/trigger';

import { requireReachableOwner } from './requireReachableOwner';

const TRANSITIONS: Transitions<CallInput<'changeBooking'>['status']> = {
  confirmed: { actorField: 'ownerId', from: ['requested'] },
  declined: { actorField: 'ownerId', from: ['requested'] },
  cancelled: { actorField: 'guestId', from: ['requested', 'confirmed'] },
};

async function requireFreeDates(
  transaction: Transaction,
  booking: CallInput<'requestBooking'>,
): Promise<void> {
  const confirmed = await transaction.get(
    buildQuery(queryConfirmedBookingsEndingAfter(booking.stayId, booking.checkIn)),
  );
  if (confirmed.docs.some((other) => areRangesOverlapping(booking, requireDocument(other, bookingSchema)))) {
    throw new AppError('booking-overlap', 'checkOut');
  }
}

async function requestBooking(input: CallInput<'requestBooking'>, { memberId }: Session): Promise<void> {
  const stay = requireDocument(await getRef(`stays/${input.stayId}`).get(), staySchema);
  await requireReachableOwner(stay.ownerId, memberId);
  if (stay.status !== 'open') throw new AppError('listing-closed');
  const [problem] = findBookingProblems(input, stay);
  if (problem) throw new AppError(problem.code, problem.field);

  // The id follows from the request, so a retry finds the same booking.
  const bookingRef = getRef(`bookings/${hashParts(stay.id, memberId, input.checkIn, input.checkOut)}`);
  await runTransaction(async (transaction) => {
    const existing = parseSnapshot(await transaction.get(bookingRef), bookingSchema);
    if (existing && isBookingActive(existing) && existing.guests === input.guests) return;
    await requireFreeDates(transaction, input);
    transaction.set(bookingRef, {
      ...input,
      title: stay.title,
      timeZone: stay.timeZone,
      total: getBookingTotal(input, stay),
      currency: stay.currency,
      ownerId: stay.ownerId,
      guestId: memberId,
      status: 'requested',
      createdAt: FieldValue.serverTimestamp(),
    });
  });
}

function changeBooking({ id, status }: CallInput<'changeBooking'>, { memberId }: Session): Promise<void> {
  async function validate(snapshot: DocumentSnapshot, transaction: Transaction): Promise<void> {
    const booking = requireDocument(snapshot, bookingSchema);
    if (status === 'cancelled' && hasCheckInPassed(booking)) throw new AppError('cancellation-too-late');
    if (status === 'confirmed' && hasCheckInPassed(booking)) throw new AppError('date-in-past');
    if (status === 'confirmed') await requireFreeDates(transaction, booking);
  }
  return changeStatus({ path: `bookings/${id}`, status, memberId, transitions: TRANSITIONS, validate });
}

function readBookingTie(source: DocumentSnapshot): Tie | null {
  const booking = requireDocument(source, bookingSchema);
  if (!isBookingActive(booking)) return null;
  return {
    memberIds: [booking.guestId, booking.ownerId],
    reason: { kind: 'booking', title: booking.title, note: '' },
  };
}

export const bookingFunctions = {
  requestBooking: createMemberCallable('requestBooking', {
    schema: bookingInputSchema,
    hourlyLimit: 40,
    handle: requestBooking,
  }),

  changeBooking: createMemberCallable('changeBooking', {
    schema: bookingChangeSchema,
    handle: changeBooking,
  }),

  onBookingWritten: createWriteTrigger('bookings/{id}', (_params, { after }) =>
    syncTie(after.ref, readBookingTie),
  ),
};
