import {spawnSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {getProjectPath, readProjectFile} from './projectFiles';

const VALID_ENV_FILE = 'SERVER_URL=https://kufe.example.org\n';

let rootDirectory;

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(os.tmpdir(), 'kufe-release-'));
  mkdirSync(path.join(rootDirectory, 'ios'));
});

afterEach(() => rmSync(rootDirectory, {recursive: true}));

function runBuildPhase(envFileText, buildSettings) {
  if (envFileText !== null) {
    writeFileSync(path.join(rootDirectory, '.env'), envFileText);
  }
  const env = {
    PATH: process.env.PATH,
    SRCROOT: path.join(rootDirectory, 'ios'),
    CONFIGURATION: 'Release',
    PLATFORM_NAME: 'iphoneos',
    DEVELOPMENT_TEAM: 'ABCDE12345',
    ...buildSettings,
  };
  return spawnSync(getProjectPath('ios/check-release-settings.sh'), {env, encoding: 'utf8'});
}

it('accepts a release build with the example env file', () => {
  expect(runBuildPhase(readProjectFile('.env.example')).status).toBe(0);
});

it('accepts a debug build without settings', () => {
  expect(runBuildPhase(null, {CONFIGURATION: 'Debug', DEVELOPMENT_TEAM: ''}).status).toBe(0);
});

it.each([
  ['no env file', null, {}, 'SERVER_URL=https://'],
  ['an HTTP address', 'SERVER_URL=http://192.168.1.20:8000\n', {}, 'SERVER_URL=https://'],
  ['a secret', `${VALID_ENV_FILE}DATABASE_URL=postgresql://db\n`, {}, 'compiled into the app'],
  ['no signing team', VALID_ENV_FILE, {DEVELOPMENT_TEAM: ''}, 'KUFE_APPLE_TEAM_ID'],
])('refuses a release build with %s', (description, envFileText, buildSettings, expectedText) => {
  const result = runBuildPhase(envFileText, buildSettings);

  expect(result).toMatchObject({status: 1, stderr: expect.stringContaining(expectedText)});
});
