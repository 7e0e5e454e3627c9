import { type ChildProcess, spawn, type SpawnOptions, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;
const runningProcesses = new Set<ChildProcess>();
let pendingStop: Promise<unknown> | undefined;

export function requireCommand(command: string, versionFlag: string, advice: string): void {
  if (spawnSync(command, [versionFlag]).status !== 0)
    throw new Error(`"${command}" was not found. ${advice}`);
}

export async function requireFreePort(port: number): Promise<void> {
  const server = createServer().listen(port, 'localhost');
  await once(server, 'listening').catch(() => {
    throw new Error(`Port ${port} is in use. Stop "npm run dev", or whatever else is listening there.`);
  });
  await once(server.close(), 'close');
}

/** The process gets its own group. Ctrl-C would otherwise reach Firebase twice, which cancels its export. */
export function startProcess(command: string, args: string[], options: SpawnOptions = {}): ChildProcess {
  const child = spawn(command, args, { stdio: ['ignore', 'inherit', 'inherit'], detached: true, ...options });
  runningProcesses.add(child);
  child.once('exit', () => runningProcesses.delete(child));
  return child;
}

export async function runProcess(command: string, args: string[], options?: SpawnOptions): Promise<void> {
  const [exitCode] = await once(startProcess(command, args, options), 'exit');
  if (exitCode !== 0) throw new Error(`"${[command, ...args].join(' ')}" ended with exit code ${exitCode}`);
}

export function stopProcesses(): Promise<unknown> {
  pendingStop ??= Promise.all(
    [...runningProcesses].map((child) => {
      process.kill(-Number(child.pid), 'SIGINT');
      return once(child, 'exit');
    }),
  );
  return pendingStop;
}

export function stopProcessesOnSignal(exitCode: number): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stopProcesses().then(() => process.exit(exitCode)));
  }
}

/** Polls until `isReady` gives true. A rejection counts as not ready. */
export async function waitForServer(
  server: ChildProcess,
  isReady: () => Promise<boolean>,
  timeoutMs = 180_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isReady().catch(() => false))) {
    if (!runningProcesses.has(server)) throw new Error(`"${server.spawnfile}" ended before it was ready`);
    if (Date.now() > deadline) throw new Error(`"${server.spawnfile}" was not ready within ${timeoutMs} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
}
