import {spawnSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import path from 'node:path';
import {build} from 'esbuild';
import {DATA_DIRECTORY, ROOT_DIRECTORY} from './paths.mjs';

const JITLESS_OPTIONS = ['--jitless', '--no-expose-wasm'];

/**
 * Runs code that imports src/ in a new Node process. Node cannot load those sources itself, because
 * their imports have no extensions, so they are bundled first.
 *
 * @param {string} source The entry module. Its imports resolve from the project's root.
 * @param {{isJitless: boolean, args?: string[], stdout?: 'inherit'|'pipe'}} options
 * @returns {Promise<{status: number|null, stdout: string|null}>}
 */
export async function runBundled(source, {isJitless, args = [], stdout = 'inherit'}) {
  // The bundle stays below the project, so that it resolves the external package.
  mkdirSync(DATA_DIRECTORY, {recursive: true});
  const outputDirectory = mkdtempSync(path.join(DATA_DIRECTORY, 'bundle-'));
  const bundlePath = path.join(outputDirectory, 'index.cjs');
  try {
    await build({
      stdin: {contents: source, resolveDir: ROOT_DIRECTORY},
      outfile: bundlePath,
      bundle: true,
      platform: 'node',
      jsx: 'automatic',
      define: {__DEV__: 'false'},
      // sql.js reads its WebAssembly file from its own directory.
      external: ['sql.js'],
      logLevel: 'error',
    });
    const nodeOptions = ['--expose-gc', ...(isJitless ? JITLESS_OPTIONS : [])];
    return spawnSync(process.execPath, [...nodeOptions, bundlePath, ...args], {
      stdio: ['inherit', stdout, 'inherit'],
      encoding: 'utf8',
    });
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
}
