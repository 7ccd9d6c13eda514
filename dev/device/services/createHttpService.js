import {respondInMode} from '../../fixtureServer/respondInMode';

/** Creates a `fetch` that obeys the device's `isConnected` and `serverMode`. */
export function createHttpService({appProcess, getState, recordEffect, fetchFromServer}) {
  async function fetchResource(url, options = {}) {
    options.signal?.throwIfAborted();
    const {isConnected, serverMode} = getState();
    if (!isConnected) {
      throw new TypeError('Network request failed');
    }
    const request = {url: String(url), status: null};
    recordEffect('requests', request);
    try {
      const fetchResponse = () => fetchFromServer(url, options);
      const response = await respondInMode(serverMode, fetchResponse, options.signal);
      request.status = response.status;
      return response;
    } catch (error) {
      request.status = 'failed';
      throw error;
    }
  }

  return {fetch: appProcess.guardCall(fetchResource)};
}
