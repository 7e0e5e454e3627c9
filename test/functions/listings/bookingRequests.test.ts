import { getOutcome, getRefusal, resetBackend, setClock } from '../support/backend';
import { readCollection, readData, writeData } from '../support/database';
import { blockMember, createMembers } from '../support/members';
import { changeBooking, createStay, requestBooking } from '../support/requests';

let owner, guest, otherGuest, stayId;

beforeEach(async () => {
  await resetBackend();
  setClock('2099-05-01T12:00Z');
  [owner, guest, otherGuest] = await createMembers('Olena', 'Gita', 'Bao');
  stayId = await createStay(owner);
});

it('stores a request with the exact total of its nights', async () => {
  const id = await requestBooking(guest, stayId, { checkOut: '2099-06-04', guests: 2 });
  expect(await readData(`bookings/${id}`)).toMatchObject({
    status: 'requested',
    ownerId: owner.id,
    guestId: guest.id,
    title: 'Garden room',
    total: '135.30',
    currency: 'CAD',
  });
});

it.each([
  [{ checkOut: '2099-05-31' }, 'check-out-not-after-check-in', 'checkOut'],
  [{ checkOut: '2099-06-01' }, 'check-out-not-after-check-in', 'checkOut'],
  [{ checkOut: '2100-06-02' }, 'stay-too-long', 'checkOut'],
  [{ checkOut: '2099-06-31' }, 'invalid-input', 'checkOut'],
  [{ checkIn: '2099-04-30' }, 'date-in-past', 'checkIn'],
  [{ guests: 0 }, 'invalid-count', 'guests'],
  [{ guests: 1.5 }, 'invalid-input', 'guests'],
  [{ guests: 3 }, 'over-capacity', 'guests'],
])('refuses %j with %s', async (fields, code, field) => {
  expect(await getRefusal(requestBooking(guest, stayId, fields))).toEqual({ code, field });
});

it.each([
  ['2099-06-01T20:00-07:00', 'ok'],
  ['2099-06-02T00:00-07:00', 'date-in-past'],
])("judges a check-in on 1 June in the stay's time zone: at %s it is %s", async (time, expected) => {
  setClock(time);
  expect(await getOutcome(requestBooking(guest, stayId))).toBe(expected);
});

it.each([
  ['2099-06-03', '2099-06-06', 'booking-overlap'],
  ['2099-05-30', '2099-06-02', 'booking-overlap'],
  ['2099-06-02', '2099-06-03', 'booking-overlap'],
  ['2099-05-30', '2099-06-08', 'booking-overlap'],
  ['2099-06-05', '2099-06-08', 'ok'],
  ['2099-05-30', '2099-06-01', 'ok'],
])('with 1-5 June confirmed, answers %s to %s with %s', async (checkIn, checkOut, expected) => {
  await changeBooking(owner, await requestBooking(otherGuest, stayId), 'confirmed');
  expect(await getOutcome(requestBooking(guest, stayId, { checkIn, checkOut }))).toBe(expected);
});

it('accepts dates that another guest has only requested', async () => {
  await requestBooking(otherGuest, stayId);
  expect(await getOutcome(requestBooking(guest, stayId))).toBe('ok');
});

it('accepts dates that are confirmed at another stay', async () => {
  await changeBooking(owner, await requestBooking(otherGuest, await createStay(owner)), 'confirmed');
  expect(await getOutcome(requestBooking(guest, stayId))).toBe('ok');
});

it("refuses the stay's owner", async () => {
  expect(await getOutcome(requestBooking(owner, stayId))).toBe('own-listing');
});

it.each(['closed', 'hidden'])('refuses a %s stay', async (status) => {
  await writeData(`stays/${stayId}`, { status });
  expect(await getOutcome(requestBooking(guest, stayId))).toBe('listing-closed');
});

it('refuses a stay that does not exist', async () => {
  expect(await getOutcome(requestBooking(guest, 'missing'))).toBe('not-found');
});

it('answers a blocked guest as if the stay were closed', async () => {
  await blockMember(owner, guest);
  expect(await getOutcome(requestBooking(guest, stayId))).toBe('listing-closed');
});

it('stores one booking when the request is retried', async () => {
  await requestBooking(guest, stayId);
  await requestBooking(guest, stayId);
  expect(await readCollection('bookings')).toHaveLength(1);
});

it('accepts a retry that arrives after the confirmation, and keeps the confirmation', async () => {
  await changeBooking(owner, await requestBooking(guest, stayId), 'confirmed');
  await requestBooking(guest, stayId);
  expect(await readCollection('bookings')).toMatchObject([{ status: 'confirmed' }]);
});

it('refuses to change the guest count of a confirmed booking', async () => {
  await changeBooking(owner, await requestBooking(guest, stayId), 'confirmed');
  expect(await getOutcome(requestBooking(guest, stayId, { guests: 2 }))).toBe('booking-overlap');
});

it('lets a guest request cancelled dates again', async () => {
  await changeBooking(guest, await requestBooking(guest, stayId), 'cancelled');
  await requestBooking(guest, stayId);
  expect(await readCollection('bookings')).toMatchObject([{ status: 'requested' }]);
});
