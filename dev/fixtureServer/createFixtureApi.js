import {createHash} from 'node:crypto';
import {createCatalog} from '../testing/factories';
import {PLACEHOLDER_JPEG} from './placeholderJpeg';

const BLANK_STYLE = {version: 8, sources: {}, layers: []};

function respondWithJson(document, requestHeaders) {
  const body = JSON.stringify(document);
  const etag = `"${createHash('sha256').update(body).digest('hex').slice(0, 16)}"`;
  if (requestHeaders.get('If-None-Match') === etag) {
    return new Response(null, {status: 304, headers: {ETag: etag}});
  }
  return new Response(body, {headers: {'Content-Type': 'application/json', ETag: etag}});
}

/**
 * Creates the catalog API in memory, with a blank map style and empty tiles. Jest calls its `fetch`
 * directly and the fixture server puts it behind a port.
 */
export function createFixtureApi({catalog = createCatalog(), peaks = []} = {}) {
  const content = {catalog, peaks};

  async function fetchResource(url, {headers} = {}) {
    const requestHeaders = new Headers(headers);
    const [, route] = new URL(url).pathname.split('/');
    switch (route) {
      case 'catalog':
        return respondWithJson(content.catalog, requestHeaders);
      case 'peaks':
        return respondWithJson(
          {version: content.catalog.version, peaks: content.peaks},
          requestHeaders,
        );
      case 'style.json':
        return respondWithJson(BLANK_STYLE, requestHeaders);
      case 'images':
        return new Response(PLACEHOLDER_JPEG, {headers: {'Content-Type': 'image/jpeg'}});
      case 'glyphs':
      case 'health':
        return new Response('');
      case 'tiles':
      case 'terrain':
        return new Response(null, {status: 204});
      default:
        return new Response('Not Found', {status: 404});
    }
  }

  return {
    fetch: fetchResource,
    setCatalog(nextCatalog) {
      content.catalog = nextCatalog;
    },
    setPeaks(nextPeaks) {
      content.peaks = nextPeaks;
    },
  };
}
