import { MOVERS } from '../../models/content';
import { EMPTY_MOVE } from '../../models/journey';
import { savedItemSchema } from '../../models/member';
import { FULL_PHOTO, THUMBNAIL } from '../../models/photos';
import { REPORT_REASONS, reportSchema } from '../../models/reports';
import { commitWrites } from '../../src/services/firebase/writes';
import {
  deleteOwnItem,
  saveOwnItem,
  setItemDismissed,
  setItemDone,
  updateMove,
} from '../../src/store/journeyThunks';
import { sendReport, setBlocked, setSaved, setVoted } from '../../src/store/memberThunks';
import { queueMessage } from '../../src/store/outboxThunks';
import { selectCountry } from '../../src/store/sessionThunks';

import { connectServicesAs } from './support/appServices';
import { setUpDatabase } from './support/database';
import { buildJpeg } from './support/documents';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

setUpDatabase();
beforeEach(() => connectServicesAs('owner'));

/** Runs `thunk` as `owner`, and returns the batch that it hands to the outbox. */
async function captureWrites(thunk) {
  const outbox = { enqueue: jest.fn() };
  const getState = () => ({ preferences: { memberId: 'owner' } });
  const dispatch = (action) =>
    typeof action === 'function' ? action(dispatch, getState, { outbox }) : action;
  await dispatch(thunk);
  const [[, writes]] = outbox.enqueue.mock.calls;
  return writes;
}

const savedItem = { itemType: 'guide', itemId: 'guide1', countryCode: 'CA', title: 'ع'.repeat(200) };
const templateItem = { id: 'CA-get-sin', title: 'Get a SIN', step: {} };
const ownItem = { id: 'item1', title: 'Buy a coat', step: null };
const photo = {
  image: buildJpeg(FULL_PHOTO.maxBase64Length),
  thumbnail: buildJpeg(THUMBNAIL.maxBase64Length),
};
const message = { conversationId: 'chat1', text: '' };

function buildReportTarget(targetType) {
  return { targetType, targetId: 'target1', conversationId: targetType === 'message' ? 'chat1' : undefined };
}

it.each([
  ['a text message', () => queueMessage({ ...message, text: 'فردا Anmeldung دارم\n😀' })],
  ['a reply with a quote', () => queueMessage({ ...message, text: 'Yes', replyToId: 'message1' })],
  ['a shared guide', () => queueMessage({ ...message, guideId: 'CA-health-card' })],
  ['a full-size photo message', () => queueMessage({ ...message, photo })],
  ['a country change', () => selectCountry('DE')],
  ...savedItemSchema.shape.itemType.options.map((itemType) => [
    `a saved ${itemType}`,
    () => setSaved({ ...savedItem, itemType }, true),
  ]),
  ['the removal of a saved item', () => setSaved(savedItem, false)],
  ['a vote', () => setVoted('partnerTip', true)],
  ['the removal of a vote', () => setVoted('partnerTip', false)],
  ['a block', () => setBlocked('partner', true)],
  ['the removal of a block', () => setBlocked('other', false)],
  ...reportSchema.shape.targetType.options.map((targetType) => [
    `a report of a ${targetType}`,
    () => sendReport(buildReportTarget(targetType), 'scam'),
  ]),
  ...REPORT_REASONS.map((reason) => [
    `a report for ${reason}`,
    () => sendReport(buildReportTarget('tip'), reason),
  ]),
  [
    'a new move with every field',
    () => updateMove('DE', { ...EMPTY_MOVE, movers: [...MOVERS], moveIn: '2027-06-01' }),
  ],
  ['a new move with no answers', () => updateMove('DE', {})],
  ['one field merged into a move', () => updateMove('CA', { isPromptDismissed: true })],
  ['a ticked template step', () => setItemDone('DE', templateItem, true)],
  ['an unticked template step', () => setItemDone('CA', templateItem, false)],
  ['a dismissed template step', () => setItemDismissed('CA', templateItem, true)],
  ['a new own item', () => saveOwnItem('CA', { title: 'Buy a coat', dueDate: null })],
  ['an edited own item', () => saveOwnItem('CA', { title: 'Buy boots', dueDate: '2027-11-30' }, ownItem.id)],
  ['a ticked own item', () => setItemDone('CA', ownItem, true)],
  ['the removal of an own item', () => deleteOwnItem(ownItem.id)],
])('accepts %s, and its repeat after a lost answer', async (_name, createThunk) => {
  const writes = await captureWrites(createThunk());

  expect(await commitWrites(writes)).toBe('written');
  expect(await commitWrites(writes)).toBe('written');
});
