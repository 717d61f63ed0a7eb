import { cp, mkdir, mkdtemp, symlink, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import type { EmulatorPorts } from '@/dev/emulators';

import { resolveProjectPath } from '../paths';
import { findFreePorts, LOOPBACK_HOST } from '../processes/ports';

type RunPorts = EmulatorPorts & { hub: number };

async function createFirebaseConfig(host: string, ports: RunPorts): Promise<object> {
  const internalPorts = await findFreePorts(['logging', 'eventarc', 'tasks', 'websocket']);
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: internalPorts.websocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: internalPorts.logging },
      eventarc: { host: LOOPBACK_HOST, port: internalPorts.eventarc },
      tasks: { host: LOOPBACK_HOST, port: internalPorts.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/**
 * Creates a temporary Firebase project directory for one run of the emulators. The CLI keeps its
 * hub locator, sockets and debug logs there, so that simultaneous runs share nothing.
 */
export async function createRunDirectory(host: string, ports: RunPorts): Promise<string> {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'shopstroll-'));
  const writeJson = (relativePath: string, value: object): Promise<void> =>
    writeFile(path.join(directory, relativePath), JSON.stringify(value));

  await writeJson('firebase.json', await createFirebaseConfig(host, ports));
  for (const name of ['firestore.rules', 'node_modules']) {
    await symlink(resolveProjectPath(name), path.join(directory, name));
  }
  await cp(
    resolveProjectPath('functions/package.json'),
    path.join(directory, 'functions/package.json'),
  );

  // Without a recent `motd.fetched`, the CLI requests its message of the day.
  await mkdir(path.join(directory, 'configstore'));
  await writeJson('configstore/firebase-tools.json', { motd: { fetched: Date.now() } });
  return directory;
}
