import { spawn } from 'node:child_process';

import { getPackageBinaryPath, waitForExit } from '../processes/childProcesses';
import { openLogFile, waitForLogText } from '../processes/logFiles';
import { HEADLESS_ENVIRONMENT } from '../processes/offlineEnvironment';
import { findFreePorts } from '../processes/ports';
import { ScriptError } from '../processes/runScript';

const BUNDLE_PATH = '/dev/preview/index.bundle?platform=web&dev=true&lazy=false';

export interface PreviewServer {
  url: string;
  /** Resolves once the preview's bundle is built. */
  buildBundle: () => Promise<void>;
  stop: () => Promise<void>;
}

export async function startPreviewServer(): Promise<PreviewServer> {
  const { port } = await findFreePorts(['port']);
  const url = `http://localhost:${port}`;
  const logFile = openLogFile('screenshots-metro');
  const metro = spawn(
    getPackageBinaryPath('expo'),
    ['start', 'dev', '--localhost', '--port', String(port), '--max-workers', '2'],
    {
      // CI turns off Metro's file watching.
      env: { ...process.env, ...HEADLESS_ENVIRONMENT, CI: '1' },
      stdio: ['ignore', logFile.descriptor, logFile.descriptor],
    },
  );
  process.on('exit', () => metro.kill());

  return {
    url,
    async buildBundle() {
      await waitForLogText(metro, logFile, 'Waiting on');
      const response = await fetch(url + BUNDLE_PATH);
      const body = await response.text();
      if (!response.ok) {
        const { message } = JSON.parse(body) as { message: string };
        throw new ScriptError(`The preview does not bundle: ${message}`);
      }
    },
    async stop() {
      metro.kill();
      await waitForExit(metro);
    },
  };
}
