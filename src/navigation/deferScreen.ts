import type { ComponentType } from 'react';

import { createLazyComponent } from '../components/layout/lazyComponent';
import type * as deferredScreens from '../screens/deferredScreens';

type DeferredScreens = typeof deferredScreens;

export function deferScreen<Name extends keyof DeferredScreens>(name: Name): DeferredScreens[Name] {
  const loadScreen = async (): Promise<ComponentType> =>
    (await import('../screens/deferredScreens'))[name] as ComponentType;
  return createLazyComponent(loadScreen) as DeferredScreens[Name];
}

/** Loaded apart from the other screens, because only the chat needs the animation and gesture libraries. */
export const ConversationScreen = createLazyComponent(
  async () => (await import('../screens/messaging/ConversationScreen')).ConversationScreen,
);
