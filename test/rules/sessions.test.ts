import { ACCESS_TABLE } from './support/accessTable';
import { seedDocuments, setUpDatabase } from './support/database';
import { SAMPLES } from './support/documents';
import { listAllowedReads, listAllowedWrites, tryGet } from './support/operations';

setUpDatabase();

const ENDED_SESSIONS = [
  ['of a deleted account', 'owner', null],
  ['with a replaced sessionKey', 'staleSession', { status: 'active' }],
  ['with the right sessionKey from a password sign-in', 'passwordUserWithKey', { status: 'active' }],
];
const READ_ONLY_SESSIONS = [
  ['of a suspended account', 'owner', { status: 'suspended' }],
  ['of an account that is being deleted', 'owner', { status: 'deleting' }],
];

async function listAllowedOperations(listAllowed, actor, samples) {
  const allowedOperations = [];
  for (const sample of samples) {
    const names = await listAllowed(actor, sample);
    allowedOperations.push(...names.map((name) => `${name} ${sample.path}`));
  }
  return allowedOperations;
}

it.each([...READ_ONLY_SESSIONS, ...ENDED_SESSIONS])(
  'a token %s writes nothing',
  async (_name, actor, account) => {
    await seedDocuments({ 'accounts/owner': account });

    expect(await listAllowedOperations(listAllowedWrites, actor, Object.values(SAMPLES))).toEqual([]);
  },
);

it.each(ENDED_SESSIONS)('a token %s reads nothing that a guest cannot', async (_name, actor, account) => {
  await seedDocuments({ 'accounts/owner': account });
  // Reading a row seeds it, which would bring the account back.
  const privateRows = ACCESS_TABLE.filter(
    (row) => row.allowedByActor.guest.length === 0 && row.collectionPath !== 'accounts',
  );

  expect(await listAllowedOperations(listAllowedReads, actor, privateRows)).toEqual([]);
});

it('a token with a replaced sessionKey cannot read the new key', async () => {
  expect(await tryGet('staleSession', 'accounts/owner')).toBe('denied');
});

it('a suspended member can read that they are suspended', async () => {
  await seedDocuments({ 'accounts/owner': { status: 'suspended' } });

  expect(await tryGet('owner', 'accounts/owner')).toBe('allowed');
});
