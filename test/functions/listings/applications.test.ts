import { getOutcome, getRefusal, resetBackend, setClock } from '../support/backend';
import { retryWhileBusy, runConcurrently } from '../support/concurrency';
import { readCollection, readField, writeData } from '../support/database';
import { blockMember, createMembers } from '../support/members';
import { applyToJob, changeApplication, createJob } from '../support/requests';

let owner, applicant, stranger, jobId;

beforeEach(async () => {
  await resetBackend();
  [owner, applicant, stranger] = await createMembers('Olena', 'Amara', 'Sam');
  jobId = await createJob(owner);
});

describe('applying', () => {
  it('stores a pending application with the phone number in E.164 form', async () => {
    await applyToJob(applicant, jobId, { phone: '0049 (30) 1234-5678' });
    expect(await readCollection('applications')).toMatchObject([
      { status: 'pending', phone: '+493012345678', title: 'Baker', ownerId: owner.id },
    ]);
  });

  it.each([
    ['a number with no country code', { phone: '416 555 0123' }, 'invalid-phone', 'phone'],
    ['a blank note', { note: ' ' }, 'invalid-input', 'note'],
    ['a note of 2,001 characters', { note: 'a'.repeat(2001) }, 'invalid-input', 'note'],
  ])('refuses %s', async (_name, fields, code, field) => {
    expect(await getRefusal(applyToJob(applicant, jobId, fields))).toEqual({ code, field });
  });

  it.each(['closed', 'hidden'])('refuses a %s job', async (status) => {
    await writeData(`jobs/${jobId}`, { status });
    expect(await getOutcome(applyToJob(applicant, jobId))).toBe('listing-closed');
  });

  it.each([
    ['2099-06-01T23:59-07:00', 'ok'],
    ['2099-06-02T00:00-07:00', 'listing-closed'],
  ])("is open through the closing day in the job's time zone: at %s it is %s", async (time, expected) => {
    setClock(time);
    expect(await getOutcome(applyToJob(applicant, jobId))).toBe(expected);
  });

  it("refuses the job's owner", async () => {
    expect(await getOutcome(applyToJob(owner, jobId))).toBe('own-listing');
  });

  it('refuses an applicant who has blocked the owner', async () => {
    await blockMember(applicant, owner);
    expect(await getOutcome(applyToJob(applicant, jobId))).toBe('listing-closed');
  });

  it.each(['pending', 'accepted', 'declined'])(
    'refuses a second application beside a %s one',
    async (status) => {
      await writeData(`applications/${await applyToJob(applicant, jobId)}`, { status });
      expect(await getOutcome(applyToJob(applicant, jobId))).toBe('already-applied');
    },
  );

  it('sends a withdrawn application again as the same document', async () => {
    const id = await applyToJob(applicant, jobId);
    await changeApplication(applicant, id, 'withdrawn');
    await applyToJob(applicant, jobId, { note: 'Second note' });
    expect(await readCollection('applications')).toMatchObject([
      { id, status: 'pending', note: 'Second note' },
    ]);
  });

  it("accepts a late retry without undoing the owner's decision", async () => {
    const id = await applyToJob(applicant, jobId, { idempotencyKey: 'form1' });
    await changeApplication(owner, id, 'accepted');
    await applyToJob(applicant, jobId, { idempotencyKey: 'form1' });
    expect(await readCollection('applications')).toMatchObject([{ id, status: 'accepted' }]);
  });

  it('stores one of 20 identical concurrent applications', async () => {
    const outcomes = await runConcurrently(20, () =>
      retryWhileBusy(() => getOutcome(applyToJob(applicant, jobId, { idempotencyKey: 'form1' }))),
    );
    expect(outcomes).toEqual(Array(20).fill('ok'));
    expect(await readCollection('applications')).toHaveLength(1);
  });

  it('accepts one of 20 concurrent applications from separate forms', async () => {
    const outcomes = await runConcurrently(20, () =>
      retryWhileBusy(() => getOutcome(applyToJob(applicant, jobId))),
    );
    expect(outcomes.sort()).toEqual([...Array(19).fill('already-applied'), 'ok']);
  });
});

it.each([
  ['owner', 'pending', 'accepted', 'ok', 'accepted'],
  ['owner', 'pending', 'declined', 'ok', 'declined'],
  ['applicant', 'pending', 'withdrawn', 'ok', 'withdrawn'],
  ['applicant', 'pending', 'accepted', 'not-allowed', 'pending'],
  ['owner', 'pending', 'withdrawn', 'not-allowed', 'pending'],
  ['stranger', 'pending', 'declined', 'not-allowed', 'pending'],
  ['applicant', 'declined', 'withdrawn', 'status-changed', 'declined'],
  ['owner', 'withdrawn', 'accepted', 'status-changed', 'withdrawn'],
])(
  'answers the %s who sets a %s application to %s with %s',
  async (role, from, to, outcome, storedStatus) => {
    const id = await applyToJob(applicant, jobId);
    await writeData(`applications/${id}`, { status: from });
    expect(await getOutcome(changeApplication({ owner, applicant, stranger }[role], id, to))).toBe(outcome);
    expect(await readField(`applications/${id}`, 'status')).toBe(storedStatus);
  },
);
