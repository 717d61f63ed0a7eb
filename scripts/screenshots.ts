import { rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { seedEmulators } from './emulators/seedEmulators';
import { type Emulators, startEmulators } from './emulators/startEmulators';
import { resolveProjectPath } from './paths';
import { runScript, ScriptError } from './processes/runScript';
import { type Screenshot, type Theme, THEMES } from './screenshots/captureScreen';
import { launchBrowser } from './screenshots/launchBrowser';
import { type Feature, loadScenarios } from './screenshots/loadScenarios';
import { runScenario, type RunSettings } from './screenshots/runScenario';
import { startPreviewServer } from './screenshots/startPreviewServer';
import { writeContactSheets } from './screenshots/writeContactSheets';

function parseOptions(): { filters: string[]; themes: Theme[]; width: number } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { theme: { type: 'string' }, width: { type: 'string', default: '390' } },
  });
  const themes = THEMES.filter((theme) => theme === (values.theme ?? theme));
  if (themes.length === 0) {
    throw new ScriptError(`--theme must be light or dark; received ${values.theme}`);
  }
  const width = Number(values.width);
  if (!Number.isInteger(width) || width <= 0) {
    throw new ScriptError(`--width must be a positive integer; received ${values.width}`);
  }
  return { filters: positionals, themes, width };
}

/** Runs the feature's scenarios, and returns how many failed. */
async function captureFeature(settings: RunSettings, feature: Feature): Promise<number> {
  const outputDirectory = resolveProjectPath('screenshots', feature.name);
  await rm(outputDirectory, { recursive: true, force: true });

  const featureScreenshots: Screenshot[] = [];
  let failureCount = 0;
  for (const [name, scenario] of feature.scenarios) {
    const { screenshots, errors } = await runScenario(settings, outputDirectory, name, scenario);
    featureScreenshots.push(...screenshots);
    console.log(`${errors.length > 0 ? 'FAIL' : 'PASS'} ${feature.name}/${name}`);
    errors.forEach((error) => console.log(error));
    if (errors.length > 0) failureCount += 1;
  }

  const sheetPaths = await writeContactSheets(settings, outputDirectory, featureScreenshots);
  sheetPaths.forEach((sheetPath) => console.log(`  ${sheetPath}`));
  return failureCount;
}

runScript(async () => {
  const { filters, themes, width } = parseOptions();
  const features = await loadScenarios(filters);
  if (features.length === 0) throw new ScriptError(`No scenario matches: ${filters.join(', ')}`);

  const browser = await launchBrowser();
  const server = await startPreviewServer();
  let emulators: Emulators | undefined;

  async function startSeededEmulators(): Promise<Emulators> {
    emulators = await startEmulators({
      runName: 'screenshots',
      functionsEntryPath: 'dev/functions/index.ts',
    });
    await seedEmulators(emulators, {});
    return emulators;
  }

  try {
    const [{ ports }] = await Promise.all([startSeededEmulators(), server.buildBundle()]);
    const settings = { browser, previewUrl: server.url, ports, themes, width };
    let failureCount = 0;
    for (const feature of features) failureCount += await captureFeature(settings, feature);
    return failureCount > 0 ? 1 : 0;
  } finally {
    await Promise.all([browser.close(), server.stop(), emulators?.stop()]);
  }
});
