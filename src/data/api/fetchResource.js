const REQUEST_TIMEOUT_MS = 10_000;
const HTTP_NOT_MODIFIED = 304;

/**
 * Requests a JSON resource from the app's server and validates it against a zod `schema`.
 * Resolves with `{data, etag}`, or with null if the resource still matches `etag`. Rejects on a
 * timeout, an error status or an invalid body.
 */
export async function fetchResource({http, config}, {path, schema, etag}) {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await http.fetch(`${config.serverUrl}${path}`, {
      headers: etag ? {'If-None-Match': etag} : {},
      signal: controller.signal,
    });
    if (response.status === HTTP_NOT_MODIFIED) {
      return null;
    }
    if (!response.ok) {
      throw new Error(`GET ${path} returned status ${response.status}`);
    }
    return {data: schema.parse(await response.json()), etag: response.headers.get('ETag')};
  } finally {
    clearTimeout(timeoutId);
  }
}
