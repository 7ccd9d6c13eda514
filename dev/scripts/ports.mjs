/** The ports of `npm run dev`, by the environment variable that overrides each. */
export const DEFAULT_PORTS = {API_PORT: 8000, METRO_PORT: 8081, PREVIEW_PORT: 8090};
