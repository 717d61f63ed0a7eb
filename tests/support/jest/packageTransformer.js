const path = require('node:path');

const { default: createCacheKeyFunction } = require('@jest/create-cache-key-function');
const { transformSync, version } = require('esbuild');

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };

/** Converts a package's modules to CommonJS with esbuild, many times faster than with Babel. */
function createTransformer({ platform }) {
  return {
    getCacheKey: createCacheKeyFunction([__filename], [version, platform]),
    process: (source, sourcePath) =>
      transformSync(source, {
        loader: LOADERS[path.extname(sourcePath)] ?? 'jsx',
        format: 'cjs',
        jsx: 'automatic',
        define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
        supported: { 'dynamic-import': false },
        // As with Babel's preset, a field without an initializer only declares a type.
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      }),
  };
}

module.exports = { createTransformer };
