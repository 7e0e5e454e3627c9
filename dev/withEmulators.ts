import { runCommand } from '../scripts/runCommand';

import { runProcess, stopProcesses, stopProcessesOnSignal } from './stack/processes';
import { startEmulators } from './stack/startEmulators';

// Runs the command in the arguments against fresh emulators, which hold the content and no members.
stopProcessesOnSignal(1);
runCommand(async () => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) throw new Error('Usage: tsx dev/withEmulators.ts <command> [arguments]');
  try {
    await startEmulators();
    await runProcess(command, args);
  } finally {
    await stopProcesses();
  }
});
