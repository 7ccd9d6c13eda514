import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {getNodeTool, getServerTool} from './paths.mjs';
import {SetupError} from './SetupError.mjs';

function getIsInstalled(command) {
  return spawnSync(command, ['--version']).status === 0;
}

/** Throws a `SetupError` for the first missing tool or set of packages. */
export function checkPrerequisites() {
  if (!existsSync(getNodeTool('metro'))) {
    throw new SetupError('The npm packages are missing: run `npm ci`.');
  }
  if (existsSync(getServerTool('kufe-admin'))) {
    return;
  }
  if (!getIsInstalled('python3')) {
    throw new SetupError('Python is missing: install it and Poetry, as the README describes.');
  }
  if (!getIsInstalled('poetry')) {
    throw new SetupError('Poetry is missing: install it, then run `poetry install` in server/.');
  }
  throw new SetupError("The server's packages are missing: run `poetry install` in server/.");
}
