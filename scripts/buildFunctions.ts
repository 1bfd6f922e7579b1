import { buildSync } from 'esbuild';

import buildOptions from '../functions/esbuild.config';

buildSync({
  ...buildOptions,
  entryPoints: ['functions/src/index.ts'],
  outfile: 'functions/lib/index.js',
  sourcemap: true,
});
