import { spawn } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { type BuildContext, context as createBuildContext } from 'esbuild';

import { EMULATOR_PROJECT_ID, type EmulatorPorts } from '@/dev/emulators';

import { createFunctionsBuildOptions } from '../functionsBundle';
import { waitForExit } from '../processes/childProcesses';
import { openLogFile, waitForLogText } from '../processes/logFiles';
import { OFFLINE_ENVIRONMENT } from '../processes/offlineEnvironment';
import { findFreePorts, LOOPBACK_HOST } from '../processes/ports';
import { assertEmulatorPrerequisites } from '../processes/prerequisites';
import { ScriptError } from '../processes/runScript';
import { createRunDirectory } from './createRunDirectory';

const READY_TEXT = 'Running script';
const FUNCTIONS_FAILURE_TEXT = 'Failed to load function definition';

// The CLI keeps the emulators up while this command runs, and `cat` ends when its standard input
// closes. The emulators therefore stop even if this process is killed.
const KEEP_ALIVE_COMMAND = 'cat';

// The Functions emulator starts one Node process for each simultaneous invocation.
const MAX_PARALLEL_INVOCATIONS = 8;

type EmulatorOptions = {
  /** Names the log file. */
  runName: string;
  /** Without an entry, only Firestore starts. */
  functionsEntryPath?: string;
  /** Rebuilds the functions whenever their source changes. */
  watch?: boolean;
  host?: string;
  /** Defaults to free ports. */
  ports?: EmulatorPorts;
};

export type Emulators = {
  ports: EmulatorPorts;
  hubUrl: string;
  logPath: string;
  /** The variables that point the Admin SDK and the test helpers at these emulators. */
  environment: Record<string, string>;
  stop: () => Promise<void>;
};

function createClientEnvironment(ports: EmulatorPorts): Record<string, string> {
  return {
    ...OFFLINE_ENVIRONMENT,
    GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FUNCTIONS_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.functions}`,
  };
}

export async function startEmulators(options: EmulatorOptions): Promise<Emulators> {
  const { runName, functionsEntryPath, watch = false, host = LOOPBACK_HOST } = options;
  assertEmulatorPrerequisites();

  const freePorts = await findFreePorts(['auth', 'firestore', 'functions', 'hub']);
  const ports = { ...freePorts, ...options.ports };
  const runDirectory = await createRunDirectory(host, ports);

  let functionsBuild: BuildContext | undefined;
  if (functionsEntryPath) {
    const outputPath = path.join(runDirectory, 'functions/lib/index.js');
    functionsBuild = await createBuildContext(
      createFunctionsBuildOptions(functionsEntryPath, outputPath),
    );
    await functionsBuild.rebuild();
    if (watch) await functionsBuild.watch();
  }

  const logFile = openLogFile(`${runName}-emulators`);
  const emulatorNames = functionsBuild ? 'auth,firestore,functions' : 'firestore';
  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      '--project',
      EMULATOR_PROJECT_ID,
      '--only',
      emulatorNames,
      KEEP_ALIVE_COMMAND,
    ],
    {
      cwd: runDirectory,
      env: {
        ...process.env,
        ...OFFLINE_ENVIRONMENT,
        TMPDIR: runDirectory,
        XDG_CONFIG_HOME: runDirectory,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        // Otherwise discovery listens on a port that a simultaneous run can also pick, and hangs.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_EMULATOR_PARALLEL: String(MAX_PARALLEL_INVOCATIONS),
      },
      stdio: ['pipe', logFile.descriptor, logFile.descriptor],
      // Ctrl-C must not reach the CLI: an interrupted shutdown leaves Firestore running.
      detached: true,
    },
  );

  async function stop(): Promise<void> {
    cli.stdin?.end();
    await functionsBuild?.dispose();
    await waitForExit(cli);
    await rm(runDirectory, { recursive: true, force: true });
  }

  try {
    const log = await waitForLogText(cli, logFile, READY_TEXT);
    if (log.includes(FUNCTIONS_FAILURE_TEXT)) {
      throw new ScriptError(`${functionsEntryPath} failed to load; see ${logFile.path}`);
    }
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    ports,
    hubUrl: `http://${LOOPBACK_HOST}:${ports.hub}`,
    logPath: logFile.path,
    environment: createClientEnvironment(ports),
    stop,
  };
}
