import {existsSync, readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';

export function getProjectPath(relativePath) {
  return path.join(__dirname, '../..', relativePath);
}

export function readProjectFile(relativePath) {
  return readFileSync(getProjectPath(relativePath), 'utf8');
}

export function checkProjectFileExists(relativePath) {
  return existsSync(getProjectPath(relativePath));
}

export function listProjectFiles(relativePath) {
  return readdirSync(getProjectPath(relativePath), {recursive: true});
}
