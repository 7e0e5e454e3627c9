import { journeyItemSchema } from '../../../models/journey';
import { applyQueuedWrites, listQueuedWrites } from '../../../models/writes';
import { buildOwnItem } from '../support/builders';

const COLLECTION_PATH = 'users/ana/journeyItems';
const QUEUED_AT = 500;
const ITEM = buildOwnItem('bicycle', { dueDate: '2027-03-01' });

function buildEntry(write) {
  return {
    sequence: 1,
    queuedAt: QUEUED_AT,
    kind: 'change',
    status: 'pending',
    writes: [{ path: `${COLLECTION_PATH}/bicycle`, ...write }],
  };
}

function applyWrites(documents, ...writes) {
  return applyQueuedWrites(documents, writes.map(buildEntry), COLLECTION_PATH, journeyItemSchema);
}

describe('applyQueuedWrites', () => {
  const setWrite = { operation: 'set', data: { countryCode: 'DE', title: 'bicycle' } };

  it('returns the same array when nothing is queued', () => {
    const documents = [ITEM];
    expect(applyWrites(documents)).toBe(documents);
  });

  it('keeps the other fields on a merge', () => {
    expect(applyWrites([ITEM], { operation: 'merge', data: { done: true } })).toEqual([
      { ...ITEM, done: true },
    ]);
  });

  it('replaces the document on a set', () => {
    expect(applyWrites([ITEM], setWrite)).toEqual([{ ...ITEM, dueDate: null }]);
  });

  it("uses the time of queueing for the server's timestamps", () => {
    expect(applyWrites([ITEM], { operation: 'merge', timestampFields: ['doneAt'] })[0].doneAt).toBe(
      QUEUED_AT,
    );
  });

  it('applies writes in queue order', () => {
    expect(applyWrites([], setWrite, { operation: 'delete' })).toHaveLength(0);
    expect(applyWrites([], { operation: 'delete' }, setWrite)).toHaveLength(1);
  });

  it('shows nothing for a partial merge into a document that is not loaded', () => {
    expect(applyWrites([], { operation: 'merge', data: { done: true } })).toEqual([]);
  });

  it('keeps a document when a queued write to it is invalid', () => {
    expect(applyWrites([ITEM], { operation: 'merge', data: { done: 'yes' } })).toEqual([ITEM]);
  });
});

it.each(['users/ben/journeyItems/a', `${COLLECTION_PATH}Old/a`, `${COLLECTION_PATH}/a/notes/b`])(
  'does not list a write to %s under the collection',
  (path) => {
    expect(listQueuedWrites([buildEntry({ operation: 'set', path })], COLLECTION_PATH)).toEqual([]);
  },
);
