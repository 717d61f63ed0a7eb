import { spawn } from 'node:child_process';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { resolveProjectPath } from './paths';
import { getPackageBinaryPath, superviseProcess } from './processes/childProcesses';
import { HEADLESS_ENVIRONMENT } from './processes/offlineEnvironment';
import { runScript, ScriptError } from './processes/runScript';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = resolveProjectPath('dist');
const MAX_ANDROID_BYTE_COUNT = 8_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|scripts|benchmarks)\//;

function exportBundles(): Promise<number> {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const exportProcess = spawn(
    getPackageBinaryPath('expo'),
    ['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    { env: { ...process.env, ...HEADLESS_ENVIRONMENT }, stdio: 'inherit' },
  );
  return superviseProcess(exportProcess);
}

/** Checks the bundle's size, and from its source map that it holds only production modules. */
async function checkBundle(platform: string): Promise<void> {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new ScriptError(`${bundleDirectory} holds no Hermes bytecode.`);

  const bundlePath = path.join(bundleDirectory, bundleName);
  const sourceMap = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const developmentSources = sourceMap.sources.filter((source) =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  if (developmentSources.length > 0) {
    throw new ScriptError(`The ${platform} bundle includes ${developmentSources.join(', ')}.`);
  }

  const { size } = await stat(bundlePath);
  if (platform === 'android' && size > MAX_ANDROID_BYTE_COUNT) {
    throw new ScriptError(
      `The android bundle has ${size} bytes; the limit is ${MAX_ANDROID_BYTE_COUNT}.`,
    );
  }
  console.log(`${platform}: ${size} bytes of Hermes bytecode, no development modules`);
}

runScript(async () => {
  const exitCode = await exportBundles();
  if (exitCode !== 0) return exitCode;
  for (const platform of PLATFORMS) await checkBundle(platform);
  return 0;
});
