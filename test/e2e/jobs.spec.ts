import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { createJob, createMember, firestore, makeUnique, NEXT_YEAR } from './support/records';

const APPLICATION = { 'Cover note': 'I baked for six years.', 'Phone number': '0049 (30) 1234-5678' };

async function applyToJob(device: Device) {
  await device.tapButton('Apply');
  await device.fillFields(APPLICATION);
  await device.tapButton('Send application');
}

test('acceptance 9: an application shows as pending, and a second one is refused', async ({
  openAsMember,
}) => {
  const job = await createJob(await createMember());
  const applicant = await openAsMember(await createMember(), `/jobs/${job.id}`);
  await applyToJob(applicant);
  await expect(applicant.findAll('request-card', job.title)).toContainText(/Pending.*\+493012345678/);
  await applicant.tapButton('Back');
  await applyToJob(applicant);
  await expect(applicant.findText('You have already applied to this job.')).toBeVisible();
});

test('Apply takes a guest through sign-in to the form', async ({ openAsGuest }) => {
  const job = await createJob(await createMember());
  const guest = await openAsGuest();
  await guest.page.goto(`/jobs/${job.id}`);
  await guest.tapButton('Apply');
  await guest.verifyAddress((await createMember()).email);
  await expect(guest.findField('Cover note')).toBeVisible();
});

test('a job that closes while the note is typed refuses it and keeps the input', async ({ openAsMember }) => {
  const job = await createJob(await createMember());
  const applicant = await openAsMember(await createMember(), `/jobs/${job.id}/apply`);
  await applicant.fillFields(APPLICATION);
  await firestore.doc(`jobs/${job.id}`).update({ status: 'closed' });
  await applicant.tapButton('Send application');
  await expect(applicant.findText(/listing is closed/)).toBeVisible();
  for (const [label, value] of Object.entries(APPLICATION))
    await expect(applicant.findField(label)).toHaveValue(value);
});

test('retrying an application whose answer was lost makes no second copy', async ({ openAsMember }) => {
  const job = await createJob(await createMember());
  const applicant = await openAsMember(await createMember(), `/jobs/${job.id}`);
  await applicant.page.route('**/applyToJob', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await applyToJob(applicant);
  await applicant.tapButton('Retry');
  await expect(applicant.findAll('request-card')).toHaveCount(1);
});

test('an application opens a chat, and withdrawing it closes that chat', async ({ openAsMember }) => {
  const ownerAccount = await createMember();
  const job = await createJob(ownerAccount);
  const applicant = await openAsMember(await createMember(), `/jobs/${job.id}`);
  await applyToJob(applicant);
  await expect(applicant.findAll('request-card')).toBeVisible();
  const owner = await openAsMember(ownerAccount, '/my-listings');
  await owner.openTab('Applications');
  await owner.tapButton('Message');
  await expect(owner.findText(`Job application · ${job.title}`).first()).toBeVisible();

  await applicant.tapButton('Withdraw');
  await applicant.tapDialogButton('Withdraw');
  await expect(owner.findText(/conversation is closed/)).toBeVisible();
});

test('an owner posts, edits and closes a job', async ({ openAsMember }) => {
  const title = makeUnique('Cook');
  const owner = await openAsMember(await createMember(), '/my-listings');
  await owner.tapButton('Post a job');
  await owner.fillFields({
    'Job title': title,
    Employer: 'Diner',
    City: 'Halifax',
    'Closing date': `${NEXT_YEAR}-05-01`,
    'About the job': 'Cook.',
  });
  await owner.tapButton('Publish');
  await owner.findAll('job-card', title).click();
  await owner.tapButton('Edit');
  await owner.fillFields({ City: 'Moncton' });
  await owner.tapButton('Save');
  await owner.tapButton('Close listing');
  await expect(owner.findRole('button', 'Reopen')).toBeVisible();
  await owner.tapButton('Back');
  await expect(owner.findAll('job-card', title)).toContainText(/Moncton.*Closed/);
});

test('a saved job keeps its country, and says when it is gone', async ({ openAsMember }) => {
  const job = await createJob(await createMember());
  const member = await openAsMember(await createMember({ selectedCountry: 'DE' }), `/jobs/${job.id}`);
  await member.tapButton('Save');
  await firestore.doc(`jobs/${job.id}`).delete();
  await member.page.goto('/saved');
  await expect(member.findAll('saved-item', job.title)).toContainText(/Job · Canada.*No longer available/);
});
