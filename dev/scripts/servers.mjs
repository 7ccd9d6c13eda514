import {once} from 'node:events';
import {createServer} from 'node:net';
import {setTimeout as delay} from 'node:timers/promises';
import {getNodeTool, getServerTool} from './paths.mjs';
import {SetupError} from './SetupError.mjs';

const LOOPBACK_HOST = '127.0.0.1';

const POLL_INTERVAL_MS = 200;
const START_TIMEOUT_MS = 120_000;
const PHONE_BUNDLE_PATH = '/dev/preview/phone/index.bundle?platform=web&dev=true';

export function formatLocalUrl(port) {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Returns `port` if it is free, or any free port for 0. Returns null if `port` is in use. */
export async function probePort(port) {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') {
      return null;
    }
    throw error;
  }
  const freePort = server.address().port;
  await once(server.close(), 'close');
  return freePort;
}

async function checkIsAnswering(url) {
  try {
    return (await fetch(url)).ok;
  } catch {
    // The server is not listening yet.
    return false;
  }
}

/** Resolves once `url` answers, with a promise that rejects if the server stops later. */
async function waitForServer(name, {exit}, url) {
  let hasExited = false;
  const failure = exit.then(({exitCode, stdout, stderr}) => {
    hasExited = true;
    throw new SetupError(`${stdout}${stderr}${name} stopped with exit code ${exitCode}.`);
  });
  async function pollUrl() {
    const deadlineMs = Date.now() + START_TIMEOUT_MS;
    while (!hasExited && !(await checkIsAnswering(url))) {
      if (Date.now() > deadlineMs) {
        throw new SetupError(`${name} did not answer at ${url} in ${START_TIMEOUT_MS / 1000} s.`);
      }
      await delay(POLL_INTERVAL_MS);
    }
  }
  await Promise.race([failure, pollUrl()]);
  return {failure};
}

/** Starts the API, with CORS open to the preview on `previewPort`. */
export function startApi(group, {host = LOOPBACK_HOST, port, previewPort, databaseUrl}) {
  const commandLine = [getServerTool('uvicorn'), 'kufe_server.main:app'];
  const options = ['--host', host, '--port', String(port), '--log-level', 'warning'];
  const env = {
    DATABASE_URL: databaseUrl,
    CORS_ORIGINS: `${formatLocalUrl(previewPort)},http://localhost:${previewPort}`,
  };
  const command = group.startCommand([...commandLine, ...options], {env, isOutputShown: true});
  return waitForServer('The API', command, `${formatLocalUrl(port)}/health`);
}

/** Starts Metro for the browser preview. */
export function startPreview(group, port) {
  const commandLine = [getNodeTool('metro'), 'serve', '--config', 'dev/metro.config.js'];
  const options = ['--host', LOOPBACK_HOST, '--port', String(port)];
  const command = group.startCommand([...commandLine, ...options]);
  return waitForServer('The preview', command, `${formatLocalUrl(port)}/phone`);
}

/** Starts Metro for debug builds on phones. */
export function startPhoneBundler(group, port) {
  const commandLine = [getNodeTool('react-native'), 'start', '--no-interactive'];
  const command = group.startCommand([...commandLine, '--port', String(port)]);
  return waitForServer('Metro', command, `${formatLocalUrl(port)}/status`);
}

/** Makes the preview build the app, so that no page has to wait for it. */
export async function buildPreviewBundle(previewUrl) {
  const response = await fetch(previewUrl + PHONE_BUNDLE_PATH);
  if (!response.ok) {
    throw new SetupError(`The preview does not build: ${(await response.json()).message}`);
  }
  await response.body.cancel();
}
