import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { App } from '../../../App';
import type { Preferences } from '../../../models/deviceState';
import { navigationRef } from '../../../src/navigation/navigationRef';
import type { Backend } from '../../../src/services/firebase/backend';
import { writeDurably } from '../../../src/services/storage/writeDurably';

import { setStoredAuthSession } from './firebase/auth';
import { HISTORY_ENTRY, MEMBER } from './fixtures/members';

export const BACKEND = { operatorEmail: 'operator@example.org' } as Backend;
const PHONE_LAYOUT = { x: 0, y: 0, width: 390, height: 700 };

/** Starts the real app. By default, the device holds the session of a member who chose Germany. */
export async function renderApp(overrides: Partial<Preferences> = {}) {
  const preferences = { countryCode: 'DE', language: 'en', memberId: MEMBER.id, ...overrides };
  await writeDurably('preferences', preferences);
  await writeDurably('translationHistory', [HISTORY_ENTRY]);
  setStoredAuthSession(preferences.memberId);
  await renderAsync(<App backend={BACKEND} />);
}

/** The chat and the calendar render nothing before a layout event, which the test renderer never sends. */
export async function sendLayoutEvents(root) {
  for (const view of root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    await fireEventAsync(view, 'layout', { persist: jest.fn(), nativeEvent: { layout: PHONE_LAYOUT } });
  }
}

export async function openRoute(name, params?) {
  await act(async () => navigationRef.navigate(name, params));
  const chatWrapper = screen.queryByTestId('GC_WRAPPER');
  if (chatWrapper) await sendLayoutEvents(chatWrapper);
}

export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(screen.getByRole('button', { name }));
}
