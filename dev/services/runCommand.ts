import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { SetupError } from './prerequisites';

const cleanups: (() => unknown)[] = [];

/** Runs `cleanUp` when the command ends, whether it succeeds, fails or is interrupted. */
export function addCleanup(cleanUp: () => unknown): void {
  cleanups.push(cleanUp);
}

/** Starts a process that is interrupted, and waited for, when the command ends. */
export function startProcess(
  command: string,
  commandArguments: string[],
  options: SpawnOptions,
): ChildProcess {
  const child = spawn(command, commandArguments, options);
  addCleanup(async () => {
    if (child.exitCode !== null || child.signalCode !== null) return;
    child.kill('SIGINT');
    await once(child, 'exit');
  });
  return child;
}

export async function waitForExit(child: ChildProcess): Promise<number> {
  const [exitCode] = (await once(child, 'exit')) as [number | null];
  return exitCode ?? 1;
}

let cleanupPromise: Promise<void> | undefined;

async function runCleanups(exitCode: number): Promise<void> {
  for (const cleanUp of cleanups.reverse()) await cleanUp();
  process.exit(exitCode);
}

function exitCommand(exitCode: number): void {
  cleanupPromise ??= runCleanups(exitCode);
}

/** Runs a dev command and then its cleanups. `runMain` resolves to the exit code. */
export function runCommand(runMain: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exitCommand(130));
  runMain().then(exitCommand, (error: unknown) => {
    if (!cleanupPromise) console.error(error instanceof SetupError ? error.message : error);
    exitCommand(1);
  });
}
