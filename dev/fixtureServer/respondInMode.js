export const SERVER_MODES = ['ok', 'error', 'timeout', 'truncated', 'loginPage'];

const LOGIN_PAGE = '<!doctype html><title>Hotel Wi-Fi</title><form><button>Log in</button></form>';

function waitForAbort(signal) {
  return new Promise((_, reject) => {
    signal?.addEventListener('abort', () => reject(signal.reason));
  });
}

async function truncateResponse(response) {
  if (response.status !== 200) {
    return response;
  }
  const body = await response.arrayBuffer();
  return new Response(body.slice(0, Math.floor(body.byteLength / 2)), {headers: response.headers});
}

/**
 * Returns what a client receives from a server in one of `SERVER_MODES`.
 *
 * @param {string} mode
 * @param {() => Promise<Response>|Response} createResponse The response of a healthy server.
 * @param {AbortSignal} [signal] Ends the wait in the mode `timeout`.
 */
export async function respondInMode(mode, createResponse, signal) {
  switch (mode) {
    case 'ok':
      return createResponse();
    case 'error':
      return new Response('Internal Server Error', {status: 500});
    case 'timeout':
      return waitForAbort(signal);
    case 'truncated':
      return truncateResponse(await createResponse());
    case 'loginPage':
      return new Response(LOGIN_PAGE, {headers: {'Content-Type': 'text/html'}});
    default:
      throw new Error(`mode is "${mode}"; expected one of ${SERVER_MODES.join(', ')}.`);
  }
}
