import { ACCESS_TABLE } from './support/accessTable';
import { setUpDatabase } from './support/database';
import { listAllowedReads, listAllowedWrites } from './support/operations';

setUpDatabase();

describe.each(ACCESS_TABLE)('$collectionPath', (row) => {
  it.each(Object.entries(row.allowedByActor))('allows %s exactly %j', async (actor, expectedOperations) => {
    const reads = await listAllowedReads(actor, row);
    const writes = await listAllowedWrites(actor, row);

    expect([...reads, ...writes]).toEqual(expectedOperations);
  });
});
