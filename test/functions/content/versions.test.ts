import { PACK_COLLECTIONS } from '../../../models/content';
import { events, resetBackend } from '../support/backend';
import { buildGuide, listRenewedCountries, publishContent } from '../support/content';
import { deleteData, readField, writeData } from '../support/database';

beforeEach(async () => {
  await resetBackend();
  await publishContent([buildGuide('CA-bank')]);
  await events.deliver();
});

it.each(PACK_COLLECTIONS)("renews one country's version on a console write to %s", async (collection) => {
  await writeData(`${collection}/DE-new`, { countryCode: 'DE' });
  expect(await listRenewedCountries(events.deliver)).toEqual(['DE']);
});

it.each([
  ['unpublishes a guide', () => writeData('guides/CA-bank', { published: false }), ['CA']],
  ['deletes a guide', () => deleteData('guides/CA-bank'), ['CA']],
  ['moves a guide to another country', () => writeData('guides/CA-bank', { countryCode: 'DE' }), ['CA', 'DE']],
  ['mistypes the country of a guide', () => writeData('guides/CA-bank', { countryCode: 'CA/DE' }), ['CA']],
  ['writes a global scam article', () => writeData('scamArticles/global-fees', { countryCode: null }), ['CA', 'DE']],
])('renews the affected versions when an editor %s', async (_name, editInConsole, expected) => {
  await editInConsole();
  expect(await listRenewedCountries(events.deliver)).toEqual(expected);
});

it('does not repeat a version when an edit is undone', async () => {
  const firstVersion = await readField('countries/CA', 'contentVersion');
  await writeData('guides/CA-bank', { published: false });
  await events.deliver();
  await writeData('guides/CA-bank', { published: true });
  await events.deliver();
  expect(await readField('countries/CA', 'contentVersion')).not.toBe(firstVersion);
});

it('does not renew a version again for the events of a publish', async () => {
  await publishContent([buildGuide('CA-bank', { title: 'New title' })]);
  expect(await listRenewedCountries(events.deliver)).toEqual([]);
});
