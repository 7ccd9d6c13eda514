// Usage: node dev/scripts/runModule.mjs [--jitless] FILE [ARGUMENT...]
//
// Runs a module that imports src/. Node cannot load those sources itself, because their imports
// have no extensions, so they are bundled first.
import {spawnSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import path from 'node:path';
import {build} from 'esbuild';
import {DATA_DIRECTORY} from './paths.mjs';

const commandArguments = process.argv.slice(2);
const isJitless = commandArguments[0] === '--jitless';
const [entryPath, ...moduleArguments] = commandArguments.slice(isJitless ? 1 : 0);

// The bundle stays below the project, so that it resolves the external package.
mkdirSync(DATA_DIRECTORY, {recursive: true});
const outputDirectory = mkdtempSync(path.join(DATA_DIRECTORY, 'bundle-'));
const bundlePath = path.join(outputDirectory, 'index.cjs');

// Ctrl-C reaches the child too. This process outlives it, to delete the bundle.
process.on('SIGINT', () => {});

try {
  await build({
    entryPoints: [entryPath],
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
    jsx: 'automatic',
    define: {__DEV__: 'false'},
    // sql.js reads its WebAssembly file from its own directory.
    external: ['sql.js'],
    logLevel: 'error',
  });
  const nodeOptions = ['--expose-gc', ...(isJitless ? ['--jitless', '--no-expose-wasm'] : [])];
  const {status} = spawnSync(process.execPath, [...nodeOptions, bundlePath, ...moduleArguments], {
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
} finally {
  rmSync(outputDirectory, {recursive: true});
}
