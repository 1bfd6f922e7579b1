// Exports the iOS and Android bundles to dist/, as Hermes bytecode wherever the compiler runs.
import { execSync } from 'node:child_process';

// The Linux binary of hermes-compiler is x86-64 only.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
const command = 'expo export --platform ios --platform android --source-maps';

execSync(canCompileBytecode ? command : `${command} --no-bytecode`, { stdio: 'inherit' });
