import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { createMember, firestore, NEXT_YEAR } from './support/records';

async function chooseMove(device: Device, mover: string) {
  await device.findRole('checkbox', mover).click();
  await device.tapButton('Show my plan');
  await expect(device.findAll('journey-item')).toHaveCount(3);
}

async function addOwnItem(device: Device, title: string, dueDate = '') {
  await device.tapButton('Add item');
  await device.fillFields({ 'What do you need to do?': title, 'Due date (optional)': dueDate });
  await device.tapButton('Save');
  await expect(device.findRole('checkbox', title)).toBeVisible();
}

test('acceptance 11: one of four journey items done reads 25%', async ({ openAsMember }) => {
  const member = await openAsMember(await createMember(), '/journey');
  for (const title of ['One', 'Two', 'Three', 'Four']) await addOwnItem(member, title);
  await member.findRole('checkbox', 'Two').click();
  await expect(member.findText('25%')).toBeVisible();
  await expect(member.findRole('progressbar', 'Journey progress')).toHaveAttribute('aria-valuenow', '25');
});

test('an empty journey shows 0% and offers the starter checklist', async ({ openAsMember }) => {
  const member = await openAsMember(await createMember(), '/journey');
  await expect(member.findText('0%')).toBeVisible();
  await member.tapButton('Add starter checklist');
  await expect(member.findText(`0 of ${await member.findAll('journey-item').count()} done`)).toBeVisible();
});

test('a student who moves in on 1 March sees registration due on 15 March, ahead of the tax ID', async ({
  openAsGuest,
}) => {
  const guest = await openAsGuest('Germany');
  await chooseMove(guest, 'Studying');
  await guest.openTab('Journey');
  await guest.tapButton('Add your dates');
  await guest.fillFields({ 'Move-in date': `${NEXT_YEAR}-03-01` });
  await guest.tapButton('Update my plan');
  await expect(guest.findAll('journey-item', /Register your address|tax ID/)).toContainText([
    new RegExp(`Legal deadline.*Due 15 March ${NEXT_YEAR}`),
    /tax ID/,
  ]);
});

test('a traveller in Germany has no registration step', async ({ openAsGuest }) => {
  const guest = await openAsGuest('Germany');
  await chooseMove(guest, 'Travelling');
  await guest.openTab('Journey');
  await expect(guest.findText('Preview of your plan')).toBeVisible();
  await expect(guest.findRole('checkbox', 'Register your address')).toHaveCount(0);
});

test('a traveller and someone starting over share no next step on Home', async ({ openAsGuest }) => {
  const stepTexts = [];
  for (const mover of ['Travelling', 'Starting over']) {
    const guest = await openAsGuest();
    await chooseMove(guest, mover);
    stepTexts.push(...(await guest.findAll('journey-item').allTextContents()));
  }
  expect(new Set(stepTexts).size).toBe(6);
});

test("a guest's first tick signs in, keeps their move and starts the checklist", async ({ openAsGuest }) => {
  const guest = await openAsGuest();
  await chooseMove(guest, 'Studying');
  await guest.page.getByRole('checkbox').first().click();
  await guest.verifyAddress((await createMember()).email);
  await expect(guest.findText(/^1 of \d+ done$/)).toBeVisible();
  await expect(guest.findText('Studying')).toBeVisible();
});

test('changing the kind of move keeps ticks and own items', async ({ openAsMember }) => {
  const member = await openAsMember(await createMember({ selectedCountry: 'DE' }));
  await chooseMove(member, 'Studying');
  await member.openTab('Journey');
  await member.findRole('checkbox', 'Register your address').click();
  await addOwnItem(member, 'Buy a coat');
  await member.tapButton('Change');
  for (const mover of ['Studying', 'Travelling']) await member.findRole('checkbox', mover).click();
  await member.tapButton('Update my plan');
  await expect(member.findRole('checkbox', 'Register your address')).toBeChecked();
  await expect(member.findRole('checkbox', 'Buy a coat')).toBeVisible();
});

test('"Not for me" removes a step, and Undo brings it back', async ({ openAsMember }) => {
  const member = await openAsMember(await createMember({ selectedCountry: 'DE' }), '/journey');
  await member.tapButton(/^Register your address/);
  await member.tapButton('Not for me');
  await expect(member.findText('Steps you removed')).toBeVisible();
  await expect(member.findRole('checkbox', 'Register your address')).toHaveCount(0);
  await member.tapButton('Undo');
  await expect(member.findRole('checkbox', 'Register your address')).toBeVisible();
});

test('an own item with a past date is overdue', async ({ openAsMember }) => {
  const member = await openAsMember(await createMember(), '/journey');
  await addOwnItem(member, 'Return the keys', '2020-01-31');
  await expect(member.findAll('journey-item', 'Return the keys')).toContainText('Overdue');
});

test('a tick made offline survives a restart and then syncs', async ({ openAsMember }) => {
  const account = await createMember({ selectedCountry: 'DE' });
  const member = await openAsMember(account, '/journey');
  await member.restartWithoutBackend();
  await member.findRole('checkbox', 'Register your address').check();
  await member.page.reload();
  await expect(member.findRole('checkbox', 'Register your address')).toBeChecked();

  await member.restoreBackend();
  const item = firestore.doc(`users/${account.id}/journeyItems/DE-register-address`);
  await expect.poll(async () => (await item.get()).get('done')).toBe(true);
});

test('leaving a form with typed text asks first', async ({ openAsMember }) => {
  const member = await openAsMember(await createMember(), '/journey');
  await member.tapButton('Add item');
  await member.fillFields({ 'What do you need to do?': 'Half a thought' });
  await member.tapButton('Back');
  await member.tapDialogButton('Cancel');
  await expect(member.findField('What do you need to do?')).toHaveValue('Half a thought');
});

test("a new member's Home shows the progress bar", async ({ openAsMember }) => {
  const member = await openAsMember(await createMember());
  await expect(member.findRole('progressbar', 'Journey progress')).toBeVisible();
});
