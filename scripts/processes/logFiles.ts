import type { ChildProcess } from 'node:child_process';
import { mkdirSync, openSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { resolveProjectPath } from '../paths';
import { hasExited } from './childProcesses';
import { ScriptError } from './runScript';

const POLL_INTERVAL_MS = 100;

export type LogFile = { path: string; descriptor: number };

/** Opens `.cache/logs/<name>.log`, replacing the log of the previous run. */
export function openLogFile(name: string): LogFile {
  const logPath = resolveProjectPath('.cache', 'logs', `${name}.log`);
  mkdirSync(path.dirname(logPath), { recursive: true });
  return { path: logPath, descriptor: openSync(logPath, 'w') };
}

/** Resolves with the log's content once it includes `text`; rejects if `child` exits first. */
export async function waitForLogText(
  child: ChildProcess,
  logFile: LogFile,
  text: string,
): Promise<string> {
  while (!hasExited(child)) {
    const content = await readFile(logFile.path, 'utf8');
    if (content.includes(text)) return content;
    await sleep(POLL_INTERVAL_MS);
  }
  const command = path.basename(child.spawnfile);
  throw new ScriptError(`${command} exited during start-up; see ${logFile.path}`);
}
