import { guideSchema } from '../../../models/content';
import { resetBackend } from '../support/backend';
import { buildGuide, listRenewedCountries, publishContent } from '../support/content';
import { deleteData, dumpDatabase, readData, readField, writeData } from '../support/database';

const PATH = 'guides/CA-bank';
const GUIDE = buildGuide('CA-bank');
const REVISED_GUIDE = buildGuide('CA-bank', { title: 'Revised in the file' });

beforeEach(async () => {
  await resetBackend();
  await publishContent([GUIDE]);
});

it('stores a guide that the app reads back as written', async () => {
  expect(guideSchema.parse({ id: GUIDE.id, ...(await readData(PATH)) })).toMatchObject(GUIDE);
});

it('writes nothing the second time', async () => {
  const expected = await dumpDatabase();
  expect(await publishContent([GUIDE])).toEqual({ changedPaths: [], skippedPaths: [] });
  expect(await dumpDatabase()).toEqual(expected);
});

it('does not take a renewed version for a console edit', async () => {
  await writeData('countries/CA', { contentVersion: 'renewed' });
  expect(await publishContent([GUIDE])).toEqual({ changedPaths: [], skippedPaths: [] });
});

it('updates only the document of a changed file', async () => {
  expect((await publishContent([REVISED_GUIDE])).changedPaths).toEqual([PATH]);
  expect(await readField(PATH, 'title')).toBe(REVISED_GUIDE.title);
});

it('removes the document of a deleted file', async () => {
  await publishContent([]);
  expect(await readData(PATH)).toBeUndefined();
});

it.each([
  ['a changed file', [REVISED_GUIDE], [], ['CA']],
  ['a deleted file', [], [], ['CA']],
  ['a new file', [GUIDE, buildGuide('DE-bank')], [], ['DE']],
  ['a global scam article', [GUIDE], [{ id: 'global-fees', countryCode: null }], ['CA', 'DE']],
])('renews the affected versions for %s', async (_name, guides, globalArticles, expected) => {
  expect(await listRenewedCountries(() => publishContent(guides, globalArticles))).toEqual(expected);
});

describe.each([
  ['unchanged', [GUIDE]],
  ['changed', [REVISED_GUIDE]],
  ['deleted', []],
])('when the file is %s', (_name, guides) => {
  it('keeps a console edit and reports it', async () => {
    await writeData(PATH, { title: 'Edited in the console' });
    expect((await publishContent(guides)).skippedPaths).toEqual([PATH]);
    expect(await readField(PATH, 'title')).toBe('Edited in the console');
  });

  it('does not revive a document deleted in the console, on this run or the next', async () => {
    await deleteData(PATH);
    await publishContent(guides);
    await publishContent(guides);
    expect(await readData(PATH)).toBeUndefined();
  });
});

it.each([
  ['no file has', [GUIDE]],
  ['a new file has', [GUIDE, buildGuide('CA-tax')]],
])('keeps a document created in the console when %s its id', async (_name, guides) => {
  await writeData('guides/CA-tax', { title: 'Created in the console' });
  await publishContent(guides);
  expect(await readData('guides/CA-tax')).toEqual({ title: 'Created in the console' });
});

it('publishes a document again once its file has matched the console edit', async () => {
  await writeData(PATH, { title: REVISED_GUIDE.title });
  await publishContent([REVISED_GUIDE]);
  await publishContent([GUIDE]);
  expect(await readField(PATH, 'title')).toBe(GUIDE.title);
});

it('renews the version of a country edited in the console, and keeps the edit', async () => {
  await writeData('countries/CA', { name: 'Kanata' });
  expect(await listRenewedCountries(() => publishContent([REVISED_GUIDE]))).toEqual(['CA']);
  expect(await readField('countries/CA', 'name')).toBe('Kanata');
});
