import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from '../scripts/runCommand';

import { APP_ORIGIN, APP_PORT } from './emulatorConfig';
import { addSampleData } from './samples/addSampleData';
import { SAMPLE_MEMBERS } from './samples/members';
import { startProcess, stopProcesses, stopProcessesOnSignal, waitForServer } from './stack/processes';
import { startEmulators } from './stack/startEmulators';
import { startWorkers } from './stack/startWorkers';

const DATA_DIRECTORY = path.resolve('dev/.emulator-data');

function printInstructions(): void {
  const memberLines = SAMPLE_MEMBERS.map(({ email, role }) => `    ${email.padEnd(20)} ${role}`);
  console.log(`
  Firstfoot is running at ${APP_ORIGIN}

  Sign in with any email address or phone number, or as a sample member:
${memberLines.join('\n')}
  The code is printed here and appended to dev/.outbox.jsonl.

  Ctrl-C stops everything and keeps the data.
`);
}

async function runDevelopmentStack(): Promise<void> {
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const emulators = await startEmulators(['--import', DATA_DIRECTORY, '--export-on-exit']);
  await addSampleData();

  // Arguments after "npm run dev --" replace --localhost. The docs use --lan to reach a phone.
  const hostArgs = process.argv.length > 2 ? process.argv.slice(2) : ['--localhost'];
  const expo = startProcess('expo', ['start', 'dev/app', '--port', String(APP_PORT), ...hostArgs], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_METRO_LAZY: '1' },
  });
  await Promise.all([waitForServer(expo, async () => (await fetch(APP_ORIGIN)).ok), startWorkers()]);
  printInstructions();
  await Promise.race([once(emulators, 'exit'), once(expo, 'exit')]);
}

stopProcessesOnSignal(0);
runCommand(() => runDevelopmentStack().finally(stopProcesses));
