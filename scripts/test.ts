import { execFileSync, spawn } from 'node:child_process';

import { EMULATOR_PROJECT_ID } from '@/dev/emulators';
import { getIsolatedProjectId } from '@/tests/support/isolatedProjectId';

import { type Emulators, startEmulators } from './emulators/startEmulators';
import { checkIndexFile } from './indexes/checkIndexFile';
import { fetchUsedIndexes } from './indexes/fetchUsedIndexes';
import { resolveProjectPath } from './paths';
import { getPackageBinaryPath, superviseProcess } from './processes/childProcesses';
import { HEADLESS_ENVIRONMENT } from './processes/offlineEnvironment';
import { runScript } from './processes/runScript';

const UPDATE_INDEXES_FLAG = '--update-indexes';
const FUNCTIONS_ENTRY_PATH = 'tests/support/functionsEntry.ts';
const JEST_PATH = getPackageBinaryPath('jest');

/** In a test run, the optimizing compiler and the concurrent collector cost more than they save. */
const JVM_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

function readJestJson<Output>(jestArguments: string[]): Output {
  const output = execFileSync(JEST_PATH, jestArguments, { encoding: 'utf8', stdio: 'pipe' });
  return JSON.parse(output) as Output;
}

/** Starts only the emulators that the selected test files need. */
async function startRequiredEmulators(jestArguments: string[]): Promise<Emulators | undefined> {
  const testPaths = readJestJson<string[]>([...jestArguments, '--listTests', '--json']);
  const includesSuite = (suite: string): boolean =>
    testPaths.some((testPath) => testPath.startsWith(resolveProjectPath('tests', suite)));

  if (includesSuite('functions') || includesSuite('acceptance')) {
    return startEmulators({ runName: 'test', functionsEntryPath: FUNCTIONS_ENTRY_PATH });
  }
  return includesSuite('rules') ? startEmulators({ runName: 'test' }) : undefined;
}

function runJest(jestArguments: string[], emulators?: Emulators): Promise<number> {
  const env = { ...process.env, ...HEADLESS_ENVIRONMENT, ...emulators?.environment };
  return superviseProcess(spawn(JEST_PATH, jestArguments, { env, stdio: 'inherit' }));
}

function listProjectIds(jestArguments: string[]): string[] {
  const { globalConfig } = readJestJson<{ globalConfig: { maxWorkers: number } }>([
    ...jestArguments,
    '--showConfig',
  ]);
  const isolatedProjectIds = Array.from({ length: globalConfig.maxWorkers }, (_, index) =>
    getIsolatedProjectId(String(index + 1)),
  );
  return [EMULATOR_PROJECT_ID, ...isolatedProjectIds];
}

runScript(async () => {
  const shouldUpdateIndexes = process.argv.includes(UPDATE_INDEXES_FLAG);
  const jestArguments = process.argv.slice(2).filter((value) => value !== UPDATE_INDEXES_FLAG);

  process.env.JAVA_TOOL_OPTIONS ??= JVM_OPTIONS;
  const emulators = await startRequiredEmulators(jestArguments);
  if (!emulators) return runJest(jestArguments);

  try {
    const exitCode = await runJest(jestArguments, emulators);
    if (exitCode !== 0) console.log(`Emulator log: ${emulators.logPath}`);

    const usedIndexes = await Promise.all(
      listProjectIds(jestArguments).map((id) => fetchUsedIndexes(emulators.ports.firestore, id)),
    );
    return (await checkIndexFile(usedIndexes.flat(), shouldUpdateIndexes)) ? exitCode : 1;
  } finally {
    await emulators.stop();
  }
});
