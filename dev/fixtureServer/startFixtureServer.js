import {once} from 'node:events';
import {createServer} from 'node:http';
import {text as readText} from 'node:stream/consumers';
import {createFixtureApi} from './createFixtureApi';
import {respondInMode, SERVER_MODES} from './respondInMode';

const HOST = '127.0.0.1';
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': '*',
  'Access-Control-Expose-Headers': 'ETag',
};

/**
 * Serves the fixture API over HTTP. `PUT /mode` with one of `SERVER_MODES` as its body switches
 * every other route to that behavior.
 *
 * @param {number} port 0 picks a free port.
 */
export async function startFixtureServer(port) {
  const api = createFixtureApi();
  let mode = 'ok';

  function switchMode(nextMode) {
    if (!SERVER_MODES.includes(nextMode)) {
      return new Response(`Expected one of: ${SERVER_MODES.join(', ')}\n`, {status: 400});
    }
    mode = nextMode;
    return new Response(null, {status: 204});
  }

  async function createResponse(request) {
    if (request.method === 'OPTIONS') {
      return new Response(null, {status: 204});
    }
    if (request.method === 'PUT' && request.url === '/mode') {
      return switchMode(await readText(request));
    }
    return respondInMode(mode, () => api.fetch(`http://${HOST}${request.url}`, request));
  }

  const server = createServer(async (request, output) => {
    const response = await createResponse(request);
    output.writeHead(response.status, {...Object.fromEntries(response.headers), ...CORS_HEADERS});
    output.end(Buffer.from(await response.arrayBuffer()));
  });
  await once(server.listen(port, HOST), 'listening');
  const url = `http://${HOST}:${server.address().port}`;

  async function stop() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return {
    url,
    stop,
    setCatalog: api.setCatalog,
    setPeaks: api.setPeaks,
    setMode: nextMode => fetch(`${url}/mode`, {method: 'PUT', body: nextMode}),
  };
}
