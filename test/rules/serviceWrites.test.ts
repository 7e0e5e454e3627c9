import { waitForPendingWrites } from 'firebase/firestore';

import { THUMBNAIL } from '../../models/photos';
import { deleteMessage, sendTypingMark, updateChatState } from '../../src/services/messages';
import { deletePost, savePost } from '../../src/services/posts';
import { createProfile, setProfilePhoto, updateProfile } from '../../src/services/profile';

import { connectServicesAs, readStoredData } from './support/appServices';
import { getClient, seedDocuments, setUpDatabase } from './support/database';
import { buildJpeg, PAST_DATE, SAMPLES } from './support/documents';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

setUpDatabase();
beforeEach(() => connectServicesAs('owner'));

/** The SDK and the member both repeat a write whose answer was lost, so the repeat must succeed too. */
async function runTwice(write) {
  await write();
  await write();
}

describe('a profile write and its repeat', () => {
  it('creates the profile', async () => {
    await seedDocuments({ 'users/owner': null });
    await runTwice(() => createProfile('owner', { displayName: '李', selectedCountry: null }));

    expect(await readStoredData('users/owner')).toMatchObject({ displayName: '李' });
  });

  it('edits the profile', async () => {
    const form = { displayName: "N'Diaye", homeCountry: 'SN', languages: ['fr', 'zh-Hant', 'fil'] };
    await runTwice(() => updateProfile('owner', form));

    expect(await readStoredData('users/owner')).toMatchObject(form);
  });

  it('sets a photo of the largest size', async () => {
    const image = buildJpeg(THUMBNAIL.maxBase64Length);
    await runTwice(() => setProfilePhoto('owner', image));

    expect(await readStoredData('memberPhotos/owner')).toEqual({ image });
  });

  it('removes the photo', async () => {
    await runTwice(() => setProfilePhoto('owner', null));

    expect(await readStoredData('memberPhotos/owner')).toBeUndefined();
  });
});

describe.each([
  ['tips', { topic: 'work', title: 'Title', body: 'First' }, { countryCode: 'CA' }],
  ['threads', { title: 'Title', body: 'First' }, { countryCode: 'CA' }],
  ['replies', { body: 'First' }, { threadId: 'thread1' }],
])('a write to %s and its repeat', (collection, form, parent) => {
  const draft = { collection, id: 'post1', isNew: true, authorId: 'owner', form, parent };
  const path = `${collection}/post1`;

  it('creates the post without marking it as edited', async () => {
    await runTwice(() => savePost(draft));

    const post = await readStoredData(path);
    expect(post).toMatchObject(form);
    expect(post).not.toHaveProperty('editedAt');
  });

  it.each([
    ['edits the post', false],
    ['saves a text that changed after a first try had landed', true],
  ])('%s', async (_name, isNew) => {
    await savePost(draft);
    await runTwice(() => savePost({ ...draft, isNew, form: { ...form, body: 'Second' } }));

    expect(await readStoredData(path)).toMatchObject({ body: 'Second' });
  });

  it('deletes the post', async () => {
    await savePost(draft);
    await runTwice(() => deletePost(draft));

    expect(await readStoredData(path)).toBeUndefined();
  });
});

it('reports a refused create as refused', async () => {
  const draft = {
    collection: 'replies',
    id: 'post1',
    isNew: true,
    authorId: 'owner',
    form: { body: 'Body' },
  };

  await expect(savePost({ ...draft, parent: { threadId: 'missing' } })).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

describe('a chat write and its repeat', () => {
  const address = { conversationId: 'chat1', memberId: 'owner' };

  it.each([false, true])('deletes a message (hasPhoto: %p)', async (hasPhoto) => {
    await runTwice(() => deleteMessage('chat1', 'message1', hasPhoto));

    expect(await readStoredData(SAMPLES.message.path)).toMatchObject({ text: '', thumbnail: null });
  });

  it.each([
    { readThrough: { id: 'message2', sentAt: PAST_DATE.getTime() + 1 } },
    { archivedThrough: PAST_DATE.getTime() },
    { archivedThrough: null },
    { isMuted: false },
    { isAccepted: true },
  ])('merges %j into the chat state', async (changes) => {
    const readThrough = { id: 'message1', sentAt: PAST_DATE.getTime() };
    await updateChatState(address, { readThrough });
    await runTwice(() => updateChatState(address, changes));

    expect(await readStoredData(SAMPLES.chatState.path)).toEqual({ isMuted: true, readThrough, ...changes });
  });

  it('stores a typing mark', async () => {
    await seedDocuments({ [SAMPLES.typingMark.path]: null });
    await runTwice(() => sendTypingMark(address));
    await waitForPendingWrites(getClient('owner'));

    expect(await readStoredData(SAMPLES.typingMark.path)).toHaveProperty('typedAt');
  });
});
