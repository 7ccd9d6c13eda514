import {existsSync} from 'node:fs';
import path from 'node:path';
import {defineConfig} from '@playwright/test';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

function findChromium() {
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : CHROMIUM_COMMANDS.flatMap(command =>
        process.env.PATH.split(path.delimiter).map(directory => path.join(directory, command)),
      );
  const chromiumPath = candidatePaths.find(existsSync);
  if (!chromiumPath) {
    throw new Error('Chromium is missing: put it on PATH or set CHROMIUM_PATH to its executable.');
  }
  return chromiumPath;
}

/**
 * Creates the Playwright configuration of one suite.
 *
 * @param {object} suite Playwright settings, and:
 * @param {{id: string, dataDirectory?: string}} [suite.region] The region that the API serves.
 */
export function createConfig({region = {id: 'sample'}, use, ...settings}) {
  // The workers inherit this value. With a directory each, simultaneous runs keep their traces.
  process.env.E2E_RUN_ID ??= String(process.pid);

  return defineConfig({
    testDir: path.join(ROOT_DIRECTORY, 'e2e'),
    outputDir: path.join(ROOT_DIRECTORY, 'test-results', process.env.E2E_RUN_ID),
    globalSetup: path.join(__dirname, 'startServers.mjs'),
    metadata: {region},
    fullyParallel: true,
    workers: process.env.E2E_REUSE_SERVERS ? 1 : '50%',
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    // The timeouts allow for two slow cores. No test measures time.
    timeout: 180_000,
    expect: {timeout: 30_000},
    use: {
      viewport: {width: 390, height: 844},
      hasTouch: true,
      locale: 'en-US',
      timezoneId: 'Europe/Vienna',
      actionTimeout: 30_000,
      screenshot: 'only-on-failure',
      launchOptions: {executablePath: findChromium(), args: ['--disable-quic', '--disable-sync']},
      ...use,
    },
    ...settings,
  });
}
