import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Share } from 'react-native';

import { addToDate, getToday } from '../../models/dates';
import { EMPTY_MOVE } from '../../models/journey';
import { activateLanguage, i18n } from '../../src/i18n/i18n';
import texts from '../../src/i18n/locales/en.json';

import { finishUtterances, getAvailableVoicesAsync } from './support/device/speech';
import { database } from './support/firebase/database';
import { GUIDE, STEP } from './support/fixtures/content';
import { openRoute, pressButton, renderApp } from './support/renderApp';

async function openGuide(preferences?) {
  await renderApp(preferences);
  await openRoute('GuideDetail', { countryCode: 'DE', id: GUIDE.id });
}

describe('emergency numbers', () => {
  beforeEach(async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await renderApp();
    await openRoute('Safety');
    await pressButton(/Ambulance and fire/);
  });

  it('dials exactly tel:112 after a confirmation', async () => {
    await pressButton('Call 112');
    expect(jest.mocked(Linking.openURL).mock.calls).toEqual([['tel:112']]);
  });

  it('dials nothing when the confirmation is cancelled', async () => {
    await pressButton(texts.common.cancel);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  it('names the number on a device that cannot dial', async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('No application handles tel:'));
    await pressButton('Call 112');
    expect(screen.getByText(i18n.t('safety.dialFailed', { number: '112' }))).toBeOnTheScreen();
  });
});

describe('official sources', () => {
  const [source] = GUIDE.sources;

  it('opens a source in the in-app browser', async () => {
    await openGuide();
    await fireEventAsync.press(screen.getByRole('link', { name: source.title }));
    expect(openBrowserAsync).toHaveBeenCalledWith(source.url, expect.anything());
  });

  it('offers "Copy link" when the in-app browser fails', async () => {
    jest.mocked(openBrowserAsync).mockRejectedValueOnce(new Error('No matching browser activity'));
    await openGuide();
    await fireEventAsync.press(screen.getByRole('link', { name: source.title }));
    await pressButton('Copy link');
    expect(setStringAsync).toHaveBeenCalledWith(source.url);
  });
});

describe('read aloud', () => {
  it('speaks paragraphs and list items in order', async () => {
    const body = 'First.\n\nSecond, **in bold**.\n\n## Bring\n\n- Passport\n- Visa\n\nThird.';
    database.setDocument(`guides/${GUIDE.id}`, { ...GUIDE, body });
    await openGuide();
    await pressButton(texts.guides.readAloud);
    expect((await finishUtterances()).map(({ text }) => text)).toEqual([
      GUIDE.title,
      GUIDE.summary,
      GUIDE.appliesTo,
      'First.',
      'Second, in bold.',
      'Bring',
      'Passport',
      'Visa',
      'Third.',
    ]);
  });

  it('speaks an English guide in English in the German interface', async () => {
    await openGuide({ language: 'de' });
    await pressButton(i18n.t('guides.readAloud'));
    const languages = (await finishUtterances()).map(({ language }) => language);
    expect(new Set(languages)).toEqual(new Set(['en']));
  });

  it('speaks a translated guide in the language of the translation', async () => {
    await openGuide();
    await pressButton(texts.guides.translate);
    await fireEventAsync.press(screen.getByRole('radio', { name: 'Spanish' }));
    await pressButton(texts.guides.readAloud);
    expect(await finishUtterances()).toContainEqual({ text: 'Lleva tu pasaporte', language: 'es' });
  });

  it.each([texts.guides.stopReading, texts.common.back])('speaks no more after "%s"', async (label) => {
    await openGuide();
    await pressButton(texts.guides.readAloud);
    await pressButton(label);
    expect(await finishUtterances()).toEqual([]);
  });
});

it('says so when the device has no voice for the language of a guide', async () => {
  jest.mocked(getAvailableVoicesAsync).mockResolvedValueOnce([{ language: 'de-DE' }]);
  await openGuide();
  await pressButton(texts.guides.readAloud);
  expect(screen.getByText(texts.guides.noVoice)).toBeOnTheScreen();
});

describe('sharing', () => {
  const guideUrl = `firstfoot://guides/DE/${GUIDE.id}`;

  it("hands a guide's title, summary, source and link to the share sheet", async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openGuide();
    await pressButton(texts.common.share);
    expect(Share.share).toHaveBeenCalledWith({
      message: `${GUIDE.title}\n${GUIDE.summary}\n${GUIDE.sources[0].url}\n${guideUrl}`,
    });
  });

  it('opens the shared link on a device that has chosen no country', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(guideUrl);
    await renderApp({ countryCode: null, memberId: null });
    expect(screen.getByRole('heading', { name: GUIDE.title })).toBeOnTheScreen();
  });
});

describe('Ukrainian plurals', () => {
  it.each([
    [1, 'день'],
    [2, 'дні'],
    [5, 'днів'],
    [21, 'день'],
  ])('counts %i %s', async (count, noun) => {
    await activateLanguage('uk');
    expect(i18n.t('journey.daysLeft', { count })).toMatch(new RegExp(`${count}\\s${noun}(?!\\p{L})`, 'u'));
  });

  it("shows the plural form on a step's deadline", async () => {
    // Registration is due 14 days after moving in.
    const move = { ...EMPTY_MOVE, moveIn: addToDate(getToday(), -9, 'days') };
    await renderApp({ language: 'uk', memberId: null, guestMoves: { DE: move } });
    await openRoute('JourneyStep', { countryCode: 'DE', id: STEP.id });
    expect(screen.getByText(/5\sднів/)).toBeOnTheScreen();
  });
});

describe('an English guide in the Arabic interface', () => {
  beforeEach(() => openGuide({ language: 'ar' }));

  it('lays its body out left to right', () => {
    const body = screen.getByTestId('article-body');
    expect(body).toHaveStyle({ direction: 'ltr' });
    expect(within(body).getAllByRole('heading')[0]).toHaveStyle({
      writingDirection: 'ltr',
      textAlign: 'left',
    });
  });

  it('aligns its title to the left edge', () => {
    // In a right-to-left layout, React Native draws `right` at the left edge.
    expect(screen.getByRole('heading', { name: GUIDE.title })).toHaveStyle({
      writingDirection: 'ltr',
      textAlign: 'right',
    });
  });

  it('keeps the interface text right to left', () => {
    expect(screen.getByRole('heading', { name: i18n.t('articles.sources') })).toHaveStyle({
      writingDirection: 'rtl',
    });
  });
});
