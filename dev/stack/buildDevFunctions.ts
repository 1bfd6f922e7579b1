import { context } from 'esbuild';

import buildOptions from '../../functions/esbuild.config';
import { DEV_DIRECTORY } from './paths';

/** Bundles dev/functions/index.ts. The emulator reloads the functions whenever the bundle changes. */
export async function buildDevFunctions({ shouldWatch }: { shouldWatch: boolean }): Promise<void> {
  const buildContext = await context({
    ...buildOptions,
    absWorkingDir: DEV_DIRECTORY,
    entryPoints: ['functions/index.ts'],
    outfile: 'functions/lib/index.js',
  });
  await buildContext.rebuild();
  await (shouldWatch ? buildContext.watch() : buildContext.dispose());
}
