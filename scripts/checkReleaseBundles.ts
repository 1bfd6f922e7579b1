// Fails unless the iOS, Android and Cloud Functions bundles are free of development code.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DEV_SETTINGS_STORAGE_KEY } from '../dev/app/devSettings';
import { TEST_PASSWORD } from '../dev/seed/testLogins';
import { PROJECT_ID } from '../dev/stack/addresses';

const DEV_MARKERS = [DEV_SETTINGS_STORAGE_KEY, TEST_PASSWORD, PROJECT_ID];
const DEV_SOURCE_PATH = /^(dev|tests|benchmarks)\/|\/testing\//;

interface Bundle {
  bundlePath: string;
  /** A source that must be listed, which proves that the listed paths are repository-relative. */
  expectedSource: string;
}

function getAppBundle(platform: string): Bundle {
  const directory = path.join('dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => /\.(hbc|js)$/.test(name));
  if (!fileName) throw new Error(`${directory} contains no bundle.`);
  return { bundlePath: path.join(directory, fileName), expectedSource: 'src/App.tsx' };
}

function listSources(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  // Metro writes `/` plus the path from the root; esbuild writes the path from the bundle.
  return sources.map((source) =>
    source.startsWith('/') ? source.slice(1) : path.join(path.dirname(bundlePath), source),
  );
}

function checkBundle({ bundlePath, expectedSource }: Bundle): void {
  const sources = listSources(bundlePath).filter((source) => !source.includes('node_modules/'));
  if (!sources.includes(expectedSource)) {
    throw new Error(`The source map of ${bundlePath} does not list ${expectedSource}.`);
  }

  const content = readFileSync(bundlePath);
  const findings = [
    ...sources.filter((source) => DEV_SOURCE_PATH.test(source)),
    ...DEV_MARKERS.filter((marker) => content.includes(marker)),
  ];
  if (findings.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${findings.join(', ')}`);
  }
  console.log(`${bundlePath}: ${sources.length} project files, no development code`);
}

checkBundle(getAppBundle('ios'));
checkBundle(getAppBundle('android'));
checkBundle({ bundlePath: 'functions/lib/index.js', expectedSource: 'functions/src/index.ts' });
