import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DEV_EMULATOR_PORTS } from '@/dev/emulators';

import { seedEmulators } from './emulators/seedEmulators';
import { startEmulators } from './emulators/startEmulators';
import { getPackageBinaryPath, superviseProcess } from './processes/childProcesses';
import { HEADLESS_ENVIRONMENT, OFFLINE_ENVIRONMENT } from './processes/offlineEnvironment';
import { assertPortsAreFree, LOOPBACK_HOST } from './processes/ports';
import { runScript, ScriptError } from './processes/runScript';

const METRO_PORT = 8081;
const ALL_INTERFACES_HOST = '0.0.0.0';

function resolveStoresCsvPath(argument: string): string {
  // npm runs scripts in the project directory, and keeps the caller's directory in INIT_CWD.
  const csvPath = path.resolve(process.env.INIT_CWD ?? '.', argument);
  if (!existsSync(csvPath)) throw new ScriptError(`--stores: ${csvPath} does not exist.`);
  return csvPath;
}

function runMetro(isLoopback: boolean): Promise<number> {
  const metro = spawn(
    getPackageBinaryPath('expo'),
    ['start', 'dev', '--port', String(METRO_PORT), isLoopback ? '--localhost' : '--lan'],
    {
      env: { ...process.env, ...(isLoopback ? HEADLESS_ENVIRONMENT : OFFLINE_ENVIRONMENT) },
      stdio: 'inherit',
    },
  );
  return superviseProcess(metro);
}

runScript(async () => {
  const { values } = parseArgs({
    options: { localhost: { type: 'boolean' }, stores: { type: 'string' } },
  });
  const storesCsvPath = values.stores && resolveStoresCsvPath(values.stores);
  const isLoopback = values.localhost === true || ['true', '1'].includes(process.env.CI ?? '');
  const host = isLoopback ? LOOPBACK_HOST : ALL_INTERFACES_HOST;
  await assertPortsAreFree(host, { ...DEV_EMULATOR_PORTS, Metro: METRO_PORT });

  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators({
    runName: 'dev',
    functionsEntryPath: 'dev/functions/index.ts',
    watch: true,
    host,
    ports: DEV_EMULATOR_PORTS,
  });

  try {
    console.log('Seeding…');
    await seedEmulators(emulators, { storesCsvPath });
    console.log(`Emulator log: ${emulators.logPath}`);
    console.log(
      `Starting Metro, which serves the browser preview at http://localhost:${METRO_PORT}…`,
    );
    return await runMetro(isLoopback);
  } finally {
    console.log('Stopping the Firebase emulators…');
    await emulators.stop();
  }
});
