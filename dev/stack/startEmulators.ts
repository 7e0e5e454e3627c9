import type { ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';

import { initializeApp } from 'firebase-admin/app';

import { storeRates } from '../../functions/src/rates/createRateRefresh';
import { APP_PORT, EMULATORS, PROJECT_ID } from '../emulatorConfig';
import { sampleRateFeed } from '../functions/sampleRateFeed';

import { postToCallable, setEmulatorEnvironment, withoutTriggers } from './emulatorApi';
import { requireCommand, requireFreePort, runProcess, startProcess, waitForServer } from './processes';

/** Printed for every call and worker, these would bury the sign-in codes. */
const ROUTINE_LOG_LINE = /Callable request verification passed|Serving at port|[┌│├└]/;

/** Resolves once the emulators answer and hold the content and the sample rates. */
export async function startEmulators(extraArgs: string[] = []): Promise<ChildProcess> {
  requireCommand('firebase', '--version', 'Install the Firebase CLI: see the README.');
  requireCommand('java', '-version', 'The Firestore emulator needs Java 17 or later: see the README.');
  const { auth, firestore, functions, hub } = EMULATORS;
  await Promise.all([APP_PORT, auth.port, firestore.port, functions.port, hub.port].map(requireFreePort));
  await runProcess('npm', ['run', '--silent', 'dev:functions']);

  setEmulatorEnvironment();
  const args = [
    '--config',
    'firebase.dev.json',
    '--project',
    PROJECT_ID,
    '--log-verbosity',
    'QUIET',
    ...extraArgs,
  ];
  const emulators = startProcess('firebase', ['emulators:start', ...args], {
    // Each parallel call can start another worker process, and the default of 50 takes gigabytes.
    env: { ...process.env, FUNCTIONS_EMULATOR_PARALLEL: '4', FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  createInterface({ input: emulators.stdout! }).on('line', (line) => {
    if (!ROUTINE_LOG_LINE.test(line)) console.log(line);
  });
  // The emulators report "ready" even when no function has loaded.
  await waitForServer(emulators, async () => (await postToCallable('getSignInOptions')).ok);

  await withoutTriggers(() => runProcess('npm', ['run', '--silent', 'content:publish']));
  initializeApp();
  // The emulator never fires scheduled functions.
  await storeRates(sampleRateFeed);
  return emulators;
}
