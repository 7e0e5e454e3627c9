import { setEmulatorEnvironment } from '../../../dev/stack/emulatorApi';
import { createFunctions } from '../../../functions/src/createFunctions';

import { clearDatabase } from './database';
import { createEventLog } from './eventLog';
import { createTestProviders } from './providers';

/** The Firestore client needs these for its requests and retries. */
const REAL_TIMER_APIS = [
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

// The Functions emulator serves another project, so only the events that a test delivers run a trigger.
setEmulatorEnvironment('demo-function-tests');

export const providers = createTestProviders();
export const functions = createFunctions(providers);
export const events = createEventLog(functions);
export const GUEST = { ipAddress: '203.0.113.1' };

export async function resetBackend() {
  jest.useRealTimers();
  jest.restoreAllMocks();
  jest.clearAllMocks();
  Object.assign(providers, createTestProviders());
  events.clear();
  await clearDatabase();
}

export function buildRequest({ auth, ipAddress }, data = null) {
  return { auth, data, rawRequest: { headers: { 'x-forwarded-for': ipAddress } } };
}

export function callAs(caller, name, data = null) {
  return functions[name].run(buildRequest(caller, data));
}

/** Resolves to the `{ code, field }` that the app would receive, or to `null` when `call` succeeds. */
export function getRefusal(call) {
  return call.then(
    () => null,
    (error) => error.details ?? Promise.reject(error),
  );
}

/** Resolves to the error code of `call`, or to "ok". */
export async function getOutcome(call) {
  return (await getRefusal(call))?.code ?? 'ok';
}

/** Freezes `Date`. The emulator's server timestamps keep following the real clock. */
export function setClock(time) {
  jest.useFakeTimers({ now: new Date(time).getTime(), doNotFake: REAL_TIMER_APIS });
}
