import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { resolveProjectPath } from '../paths';

export function getPackageBinaryPath(name: string): string {
  return resolveProjectPath('node_modules', '.bin', name);
}

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Resolves with the exit code of `child`, or with 1 if a signal ended it. */
export async function waitForExit(child: ChildProcess): Promise<number> {
  if (!hasExited(child)) await once(child, 'exit');
  return child.exitCode ?? 1;
}

/** Waits for `child`, and lets an interrupt end it rather than this process, which can clean up. */
export function superviseProcess(child: ChildProcess): Promise<number> {
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
  return waitForExit(child);
}
