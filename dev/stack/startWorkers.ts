import { getRef } from '../../functions/src/shared/database';

import { postToCallable } from './emulatorApi';

/** A function's first run takes seconds in the emulator. These empty calls start those of sign-in and chat. */
export async function startWorkers(): Promise<void> {
  await Promise.all(
    ['getSignInOptions', 'requestSignInCode', 'signInWithCode'].map((name) => postToCallable(name)),
  );
  for (const collection of ['messages', 'states']) {
    const placeholder = getRef(`conversations/warm-up/${collection}/warm-up`);
    await placeholder.set({});
    await placeholder.delete();
  }
}
