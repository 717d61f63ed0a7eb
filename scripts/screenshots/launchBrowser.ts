import { type Browser, chromium } from 'playwright-core';

import { findExecutable } from '../processes/prerequisites';
import { ScriptError } from '../processes/runScript';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchBrowser(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map(findExecutable).find(Boolean);
  if (!executablePath) {
    throw new ScriptError('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  }
  return chromium.launch({
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--font-render-hinting=none',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  });
}
