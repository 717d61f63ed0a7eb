import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { ScriptError } from './runScript';

export function findExecutable(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find((candidatePath) => existsSync(candidatePath));
}

export function assertEmulatorPrerequisites(): void {
  if (!findExecutable('firebase')) {
    throw new ScriptError('The Firebase CLI is not on PATH: run `npm install -g firebase-tools`.');
  }
  // macOS has a `java` stub on PATH even when no JDK is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new ScriptError('Java is not on PATH: install a JDK for the Firestore emulator.');
  }
}
