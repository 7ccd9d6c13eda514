import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** Holds generated development data. Git ignores it. */
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.data');

/** Returns the path of an executable that an npm package of this project installs. */
export function getNodeTool(name) {
  return path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
}

/** Returns the path of an executable in the server's virtual environment. */
export function getServerTool(name) {
  return path.join(SERVER_DIRECTORY, '.venv/bin', name);
}
