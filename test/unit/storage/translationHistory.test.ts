import { readDeviceState } from '../../../src/services/storage/deviceState';
import { writeDurably } from '../../../src/services/storage/writeDurably';
import { clearPersonalState } from '../../../src/store/preferencesSlice';
import {
  addHistoryEntry,
  clearHistory,
  deleteHistoryEntry,
  translationHistorySlice,
} from '../../../src/store/translationHistorySlice';
import { buildHistoryEntry, listIds } from '../support/builders';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('../support/memoryStorage').memoryStorage,
);

const { reducer } = translationHistorySlice;

function buildHistory(ids) {
  return ids.reduce((history, id) => reducer(history, addHistoryEntry(buildHistoryEntry(id))), []);
}

describe('the translation history', () => {
  it('holds the last 200 entries, newest first, after a restart', async () => {
    const ids = Array.from({ length: 205 }, (_, index) => `entry${index}`);
    await writeDurably('translationHistory', buildHistory(ids));
    expect(listIds((await readDeviceState()).translationHistory)).toEqual(ids.slice(5).reverse());
  });

  it('loses only the deleted entry', () => {
    expect(listIds(reducer(buildHistory(['a', 'b']), deleteHistoryEntry('a')))).toEqual(['b']);
  });

  it.each([clearHistory(), clearPersonalState()])('is empty after $type', (action) => {
    expect(reducer(buildHistory(['a']), action)).toEqual([]);
  });
});
