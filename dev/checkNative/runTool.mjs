import {execFile} from 'node:child_process';
import {createRequire} from 'node:module';
import path from 'node:path';
import {promisify} from 'node:util';

import {ROOT_DIRECTORY} from '../scripts/paths.mjs';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const require = createRequire(import.meta.url);

const REACT_NATIVE_DIRECTORY = path.dirname(require.resolve('react-native/package.json'));

/** Resolves with `{stdout, stderr}`. A non-zero exit code rejects with the tool's stderr. */
export function runTool(executablePath, args) {
  const options = {cwd: ROOT_DIRECTORY, maxBuffer: MAX_OUTPUT_BYTES};
  return promisify(execFile)(executablePath, args, options);
}

export function runReactNativeScript(scriptName, args) {
  return runTool(process.execPath, [path.join(REACT_NATIVE_DIRECTORY, scriptName), ...args]);
}
