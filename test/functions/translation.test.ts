import { AppError } from '../../models/errors';

import { callAs, getOutcome, GUEST, providers, resetBackend, setClock } from './support/backend';
import { buildGuide, publishContent } from './support/content';
import { deleteData, dumpDatabase, writeData } from './support/database';
import { createMember } from './support/members';
import { exhaustRateLimits } from './support/rateLimits';

function translateText(sourceText, caller = GUEST) {
  return callAs(caller, 'translateText', { sourceText, sourceLang: 'en', targetLang: 'es' });
}

function translateGuide(targetLang = 'es') {
  return callAs(GUEST, 'translateGuide', { guideId: 'CA-bank', targetLang });
}

beforeEach(resetBackend);

it("lists the translator's languages", async () => {
  expect(await callAs(GUEST, 'listTranslationLanguages')).toEqual([
    { code: 'en', name: 'English', targets: ['es'] },
  ]);
});

describe('a text', () => {
  it('is translated for a guest', async () => {
    expect(await translateText('Where is the pharmacy?')).toEqual({
      resultText: '[es] Where is the pharmacy?',
    });
  });

  it('is not stored', async () => {
    await translateText('Where is the pharmacy?');
    expect(JSON.stringify([...(await dumpDatabase())])).not.toContain('pharmacy');
  });

  it.each([
    [1000, 'guest', 'ok'],
    [1001, 'guest', 'invalid-input'],
    [2000, 'member', 'ok'],
    [2001, 'member', 'invalid-input'],
  ])('of %i characters from a %s is %s', async (length, role, expected) => {
    const caller = role === 'guest' ? GUEST : await createMember('Amara');
    expect(await getOutcome(translateText('a'.repeat(length), caller))).toBe(expected);
  });

  it('gets an error in place of an empty result', async () => {
    providers.translator.translateTexts.mockResolvedValue(['']);
    expect(await getOutcome(translateText('Hello'))).toBe('no-translation');
  });

  it('is refused for a new caller at the daily ceiling', async () => {
    setClock('2099-01-01T10:00Z');
    await translateText('Hello');
    await exhaustRateLimits();
    expect(await getOutcome(translateText('Hello', { ipAddress: '203.0.113.2' }))).toBe('rate-limited');
  });
});

describe('a guide', () => {
  beforeEach(() => publishContent([buildGuide('CA-bank')]));

  it('is translated block by block, without its markdown syntax', async () => {
    expect(await translateGuide()).toEqual({
      title: '[es] Open an account',
      summary: '[es] What banks ask for.',
      appliesTo: null,
      blocks: [
        { kind: 'heading', number: null, spans: [{ text: '[es] Steps' }] },
        { kind: 'listItem', number: 1, spans: [{ text: '[es] Bring your passport.' }] },
      ],
    });
  });

  it('comes from the cache the second time', async () => {
    const expected = await translateGuide();
    expect(await translateGuide()).toEqual(expected);
    expect(providers.translator.translateTexts).toHaveBeenCalledTimes(1);
  });

  it('is cached for each language separately', async () => {
    await translateGuide('es');
    expect((await translateGuide('fr')).title).toBe('[fr] Open an account');
  });

  it('is translated again after an edit', async () => {
    await translateGuide();
    await writeData('guides/CA-bank', { summary: 'Edited' });
    expect((await translateGuide()).summary).toBe('[es] Edited');
  });

  it('is translated again after a failure', async () => {
    providers.translator.translateTexts.mockRejectedValueOnce(new AppError('timeout'));
    expect(await getOutcome(translateGuide())).toBe('timeout');
    expect((await translateGuide()).title).toBe('[es] Open an account');
  });

  it('keeps the original of a block whose translation is empty', async () => {
    providers.translator.translateTexts.mockResolvedValue(['Abrir una cuenta', 'Requisitos.', 'Pasos', '']);
    expect((await translateGuide()).blocks[1].spans).toEqual([{ text: 'Bring your passport.' }]);
  });

  it.each([
    ['unpublished', () => writeData('guides/CA-bank', { published: false })],
    ['deleted', () => deleteData('guides/CA-bank')],
  ])('is not served from the cache once it is %s', async (_name, withdrawGuide) => {
    await translateGuide();
    await withdrawGuide();
    expect(await getOutcome(translateGuide())).toBe('not-found');
  });
});
