const { pathToFileURL } = require('node:url');

const { transformSync } = require('esbuild');

/** A Jest transformer for the Node projects, which need none of Babel's React Native plugins. */
module.exports = {
  process(source, sourcePath) {
    return transformSync(source, {
      sourcefile: sourcePath,
      loader: sourcePath.endsWith('.ts') ? 'ts' : 'tsx',
      format: 'cjs',
      target: 'node20',
      jsx: 'automatic',
      sourcemap: 'inline',
      define: { 'import.meta.url': JSON.stringify(pathToFileURL(sourcePath).href) },
      // Jest's module system supports `require` only.
      supported: { 'dynamic-import': false },
    });
  },
};
