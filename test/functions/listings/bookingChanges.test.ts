import { getOutcome, resetBackend, setClock } from '../support/backend';
import { retryWhileBusy, runSequentially } from '../support/concurrency';
import { readCollection, readField, writeData } from '../support/database';
import { createMembers } from '../support/members';
import { changeBooking, createStay, requestBooking } from '../support/requests';

let members, stayId, bookingId;

function changeAs(role, status, id = bookingId) {
  return getOutcome(changeBooking(members[role], id, status));
}

beforeEach(async () => {
  await resetBackend();
  const [owner, guest, stranger] = await createMembers('Olena', 'Gita', 'Sam');
  members = { owner, guest, stranger };
  stayId = await createStay(owner);
  bookingId = await requestBooking(guest, stayId);
});

it.each([
  ['owner', 'requested', 'confirmed'],
  ['owner', 'requested', 'declined'],
  ['owner', 'confirmed', 'confirmed'],
  ['guest', 'requested', 'cancelled'],
  ['guest', 'confirmed', 'cancelled'],
])('lets the %s set a %s booking to %s', async (role, from, to) => {
  await writeData(`bookings/${bookingId}`, { status: from });
  expect(await changeAs(role, to)).toBe('ok');
  expect(await readField(`bookings/${bookingId}`, 'status')).toBe(to);
});

it.each([
  ['guest', 'requested', 'confirmed', 'not-allowed'],
  ['owner', 'confirmed', 'cancelled', 'not-allowed'],
  ['stranger', 'requested', 'declined', 'not-allowed'],
  ['owner', 'cancelled', 'confirmed', 'status-changed'],
  ['owner', 'confirmed', 'declined', 'status-changed'],
  ['guest', 'declined', 'cancelled', 'status-changed'],
])('does not let the %s set a %s booking to %s', async (role, from, to, expected) => {
  await writeData(`bookings/${bookingId}`, { status: from });
  expect(await changeAs(role, to)).toBe(expected);
});

it.each([
  ['2099-06-01T23:59-07:00', 'ok'],
  ['2099-06-02T00:00-07:00', 'cancellation-too-late'],
])('allows cancelling through the day of check-in: at %s it is %s', async (time, expected) => {
  setClock(time);
  expect(await changeAs('guest', 'cancelled')).toBe(expected);
});

it('refuses to confirm after the day of check-in', async () => {
  setClock('2099-06-02T00:00-07:00');
  expect(await changeAs('owner', 'confirmed')).toBe('date-in-past');
});

it('still confirms after the stay is closed', async () => {
  await writeData(`stays/${stayId}`, { status: 'closed' });
  expect(await changeAs('owner', 'confirmed')).toBe('ok');
});

it('checks for an overlap again at confirmation', async () => {
  const otherId = await requestBooking(members.stranger, stayId, { checkIn: '2099-06-03' });
  await changeAs('owner', 'confirmed');
  expect(await changeAs('owner', 'confirmed', otherId)).toBe('booking-overlap');
});

it('frees the dates of a cancelled booking', async () => {
  await changeAs('owner', 'confirmed');
  await changeAs('guest', 'cancelled');
  expect(await getOutcome(requestBooking(members.stranger, stayId))).toBe('ok');
});

it('confirms one of 20 overlapping bookings that are confirmed concurrently', async () => {
  const ids = await runSequentially(20, (index) =>
    requestBooking(members.stranger, stayId, { checkOut: `2099-06-${10 + index}` }),
  );

  const outcomes = await Promise.all(
    ids.map((id) => retryWhileBusy(() => changeAs('owner', 'confirmed', id))),
  );

  expect(outcomes.sort()).toEqual([...Array(19).fill('booking-overlap'), 'ok']);
  expect((await readCollection('bookings')).filter(({ status }) => status === 'confirmed')).toHaveLength(1);
});
