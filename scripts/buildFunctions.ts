import { build } from 'esbuild';

import { createFunctionsBuildOptions } from './functionsBundle';
import { runScript } from './processes/runScript';

runScript(async () => {
  await build(createFunctionsBuildOptions('functions/src/index.ts', 'functions/lib/index.js'));
  return 0;
});
