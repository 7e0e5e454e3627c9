// Loaded ahead, because transforming it with a cold cache would count against a test's timeout.
import 'react-native-gifted-chat';

import { fireEventAsync, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { FULL_PHOTO, THUMBNAIL } from '../../models/photos';
import texts from '../../src/i18n/locales/en.json';
import { navigationRef } from '../../src/navigation/navigationRef';

import { changeAppState } from './support/device/appState';
import { pressHardwareBack } from './support/device/hardwareBack';
import { readImageHeader } from './support/device/imageManipulator';
import { reportConnection } from './support/device/network';
import { passkeys } from './support/device/passkeys';
import { database } from './support/firebase/database';
import { CHAT, MENTOR, MESSAGES_PATH, NOW } from './support/fixtures/members';
import { openRoute, pressButton, renderApp } from './support/renderApp';

async function openConversation() {
  await renderApp();
  await openRoute('Conversation', { id: CHAT.id });
}

// iOS has no Back button.
if (Platform.OS === 'android') {
  describe('Android Back', () => {
    beforeEach(() => renderApp());

    it('clears the search on Home', async () => {
      await fireEventAsync.changeText(screen.getByLabelText(texts.search.placeholder), 'Anmeldung');
      await pressHardwareBack();
      expect(screen.getByLabelText(texts.search.placeholder)).toHaveDisplayValue('');
    });

    it('keeps the search when it returns to Home from another screen', async () => {
      await fireEventAsync.changeText(screen.getByLabelText(texts.search.placeholder), 'Anmeldung');
      await openRoute('About');
      await pressHardwareBack();
      expect(screen.getByLabelText(texts.search.placeholder)).toHaveDisplayValue('Anmeldung');
    });

    it('closes a dialog and stays on its screen', async () => {
      await openRoute('Safety');
      await pressButton(/Ambulance and fire/);
      expect(screen.getByText('Call 112')).toBeOnTheScreen();
      await pressHardwareBack();
      expect(screen.queryByText('Call 112')).not.toBeOnTheScreen();
      expect(navigationRef.getCurrentRoute().name).toBe('Safety');
    });

    it('asks before it discards typed text', async () => {
      await openRoute('ThreadForm');
      await fireEventAsync.changeText(screen.getByLabelText(texts.posts.titleLabel), 'Which school?');
      await pressHardwareBack();
      expect(screen.getByText(texts.form.discardTitle)).toBeOnTheScreen();
    });
  });
}

describe.each([
  { routeName: 'SignIn', labels: texts.signIn.use },
  { routeName: 'SignInMethods', labels: texts.methods.add },
])('passkeys on $routeName', ({ routeName, labels }) => {
  it('are not offered without the native module, as in Expo Go', async () => {
    await renderApp();
    await openRoute(routeName);
    // The phone option shows that the server's options, which include passkeys, have loaded.
    expect(screen.getByText(labels.phone)).toBeOnTheScreen();
    expect(screen.queryByText(labels.passkey)).not.toBeOnTheScreen();
  });

  it('are offered with the native module', async () => {
    passkeys.nativeModule = { isSupported: () => true };
    await renderApp();
    await openRoute(routeName);
    expect(screen.getByText(labels.passkey)).toBeOnTheScreen();
  });
});

it("makes no request for NetInfo's reachability check", async () => {
  await renderApp();
  await reportConnection(false);
  await reportConnection(true);
  expect(fetch).not.toHaveBeenCalled();
});

describe('returning from the background with a stale offline flag', () => {
  const listStoredTexts = () => database.listDocuments(MESSAGES_PATH).map(({ text }) => text);

  beforeEach(async () => {
    await openConversation();
    database.setConnected(false);
    await reportConnection(false);
  });

  it('sends the outbox', async () => {
    await fireEventAsync.changeText(screen.getByLabelText(texts.chat.placeholder), 'I have landed');
    await pressButton(texts.chat.send);
    await changeAppState('background');
    expect(listStoredTexts()).toEqual([CHAT.lastMessage.text]);
    await changeAppState('active');
    expect(listStoredTexts()).toEqual([CHAT.lastMessage.text, 'I have landed']);
  });

  it('shows the messages that were missed', async () => {
    await changeAppState('background');
    database.setDocument(`${MESSAGES_PATH}/missed`, { senderId: MENTOR.id, text: 'All well?', sentAt: NOW });
    await changeAppState('active');
    expect(screen.getByText('All well?')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  const getSentPhoto = () => database.listDocuments(`conversations/${CHAT.id}/photos`)[0];

  async function sendPhoto(uri, size = { width: 4000, height: 3000 }) {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [{ uri, ...size }] });
    await openConversation();
    await pressButton(texts.chat.attach);
    await pressButton(texts.chat.sendPhoto);
  }

  it.each([
    { size: { width: 4000, height: 3000 }, expected: { width: 1280, height: 960 } },
    { size: { width: 3000, height: 4000 }, expected: { width: 960, height: 1280 } },
    { size: { width: 300, height: 200 }, expected: { width: 300, height: 200 } },
  ])('re-encodes $size as a JPEG of $expected', async ({ size, expected }) => {
    await sendPhoto('file:///plain.heic', size);
    expect(readImageHeader(getSentPhoto().image)).toEqual({ format: 'jpeg', ...expected });
  });

  it('shrinks a photo that compresses badly until it is within the size limits', async () => {
    await sendPhoto('file:///detailed.heic');
    const { id, image } = getSentPhoto();
    const { thumbnail } = database.getDocument(`${MESSAGES_PATH}/${id}`);
    expect(image.length).toBeLessThanOrEqual(FULL_PHOTO.maxBase64Length);
    expect(thumbnail.length).toBeLessThanOrEqual(THUMBNAIL.maxBase64Length);
  });

  it('reports a photo that cannot be decoded', async () => {
    await sendPhoto('file:///corrupt.heic');
    expect(screen.getByText(texts.errors['photo-failed'])).toBeOnTheScreen();
  });
});
