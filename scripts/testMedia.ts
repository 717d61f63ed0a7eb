import { spawn } from 'node:child_process';

import { parseStorageSettings } from '@/functions/src/media/storageSettings';

import { startEmulators } from './emulators/startEmulators';
import { getPackageBinaryPath, superviseProcess } from './processes/childProcesses';
import { runScript, ScriptError } from './processes/runScript';

function assertStorageSettings(): void {
  try {
    parseStorageSettings(process.env);
  } catch (error) {
    throw new ScriptError(`${(error as Error).message}. See docs/features/media.md.`);
  }
}

runScript(async () => {
  assertStorageSettings();
  const emulators = await startEmulators({
    runName: 'test-media',
    functionsEntryPath: 'tests/media/functionsEntry.ts',
  });
  try {
    const jestArguments = ['--config', 'tests/media/jest.config.js', ...process.argv.slice(2)];
    const env = { ...process.env, ...emulators.environment };
    return await superviseProcess(
      spawn(getPackageBinaryPath('jest'), jestArguments, { env, stdio: 'inherit' }),
    );
  } finally {
    await emulators.stop();
  }
});
