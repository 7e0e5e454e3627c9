import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import {
  createMember,
  createStay,
  makeUnique,
  NEXT_YEAR,
  STAY_FIELDS,
  writeDocuments,
} from './support/records';

async function requestStay(device: Device, checkIn: string, checkOut: string, guests = '1') {
  await device.fillFields({
    'Check-in': `${NEXT_YEAR}-${checkIn}`,
    'Check-out': `${NEXT_YEAR}-${checkOut}`,
    Guests: guests,
  });
  await device.tapButton('Send request');
}

test('acceptance 7: too many guests and a check-out before check-in show field errors', async ({
  openAsMember,
}) => {
  const stay = await createStay(await createMember(), { capacity: 2 });
  const guest = await openAsMember(await createMember(), `/stays/${stay.id}`);
  await guest.tapButton('Request stay');
  await requestStay(guest, '06-05', '06-01', '3');
  await expect(guest.findText('Check-out must be after check-in.')).toBeVisible();
  await expect(guest.findText('That is more guests than this stay takes.')).toBeVisible();
});

test('acceptance 8: after 1-5 June is confirmed, 3-6 June is refused as an overlap', async ({
  openAsMember,
}) => {
  const ownerAccount = await createMember();
  const requestPath = `/stays/${(await createStay(ownerAccount)).id}/request`;
  const firstGuest = await openAsMember(await createMember(), requestPath);
  await requestStay(firstGuest, '06-01', '06-05');
  await expect(firstGuest.findAll('request-card')).toContainText('Requested');
  const owner = await openAsMember(ownerAccount, '/my-listings');
  await owner.openTab('Bookings');
  await owner.tapButton('Confirm');
  await expect(owner.findAll('request-card')).toContainText('Confirmed');

  const secondGuest = await openAsMember(await createMember(), requestPath);
  await requestStay(secondGuest, '06-03', '06-06');
  await expect(secondGuest.findText('These dates overlap a confirmed booking.')).toBeVisible();
});

for (const timezoneId of ['America/Toronto', 'Pacific/Auckland']) {
  test(`a stay from 1 to 5 June reads as four nights in ${timezoneId}`, async ({ openAsMember }) => {
    const stay = await createStay(await createMember());
    const guest = await openAsMember(await createMember(), `/stays/${stay.id}/request`, { timezoneId });
    await requestStay(guest, '06-01', '06-05');
    await expect(guest.findText(`1 June ${NEXT_YEAR} – 5 June ${NEXT_YEAR}`)).toBeVisible();
    await expect(guest.findText('4 nights · 180.00 CAD')).toBeVisible();
  });
}

test('the calendar picks both dates of a range', async ({ openAsMember }) => {
  const stay = await createStay(await createMember());
  const guest = await openAsMember(await createMember(), `/stays/${stay.id}/request`, {
    timezoneId: 'America/Vancouver',
  });
  await guest.fillFields({ 'Check-in': `${NEXT_YEAR}-06-01`, 'Check-out': `${NEXT_YEAR}-06-02` });
  await guest.findRole('button', 'Open calendar').first().click();
  for (const day of [10, 13])
    await guest.page.getByTestId(`react-native-paper-dates-day-${NEXT_YEAR}-5-${day}`).click();
  await guest.tapDialogButton('Done');
  await expect(guest.findField('Check-in')).toHaveValue(`${NEXT_YEAR}-06-10`);
  await expect(guest.findField('Check-out')).toHaveValue(`${NEXT_YEAR}-06-13`);
});

test('a guest cancels their booking', async ({ openAsMember }) => {
  const stay = await createStay(await createMember());
  const guest = await openAsMember(await createMember(), `/stays/${stay.id}/request`);
  await requestStay(guest, '06-01', '06-05');
  await guest.tapButton('Cancel booking');
  await guest.tapDialogButton('Cancel booking');
  await expect(guest.findAll('request-card')).toContainText('Cancelled');
});

test('a host posts a stay with a photo, and an edit keeps the photo', async ({ openAsMember }) => {
  const title = makeUnique('Loft');
  const host = await openAsMember(await createMember(), '/stays');
  await host.tapButton('Post a stay');
  await host.fillFields({
    Title: title,
    City: 'Regina',
    'Price per night (CAD)': '62,5',
    'Most guests': '3',
  });
  await host.choosePhoto(() => host.tapButton('Add a photo'));
  await expect(host.findRole('button', 'Remove photo')).toBeVisible();
  await host.tapButton('Publish');
  await host.findAll('stay-card', title).click();
  await host.tapButton('Edit');
  await host.fillFields({ 'House rules': 'No parties.' });
  await host.tapButton('Save');
  await expect(host.findText('62.50 CAD a night')).toBeVisible();
  await expect(host.findText('No parties.')).toBeVisible();
  await expect(host.findRole('button', 'Open photo').locator('img')).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
});

test('a long list loads its later pages on scroll', async ({ openAsGuest }) => {
  await writeDocuments('stays', 'paged', 45, (index) => ({
    ...STAY_FIELDS,
    countryCode: 'AU',
    ownerId: 'host',
    title: `Room ${index}`,
    createdAt: new Date(1_700_000_000_000 + index),
  }));
  const guest = await openAsGuest('Australia');
  await guest.tapButton('Stays');
  await expect(async () => {
    await guest.findAll('stay-card').last().scrollIntoViewIfNeeded();
    expect(await guest.findText('Room 0').count()).toBe(1);
  }).toPass({ intervals: [200] });
});
