import type { BuildOptions } from 'esbuild';

/** Shared by the production and dev bundles. Only the Firebase SDKs are installed on deployment. */
const buildOptions: BuildOptions = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'cjs',
  external: ['firebase-admin', 'firebase-functions'],
  logLevel: 'warning',
};

export default buildOptions;
