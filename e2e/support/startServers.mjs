import {DEFAULT_PORTS} from '../../dev/scripts/ports.mjs';
import {checkPrerequisites} from '../../dev/scripts/prerequisites.mjs';
import {createProcessGroup} from '../../dev/scripts/processGroup.mjs';
import {locateRegion, prepareTestDatabase} from '../../dev/scripts/regions.mjs';
import {
  buildPreviewBundle,
  formatLocalUrl,
  probePort,
  startApi,
  startPreview,
} from '../../dev/scripts/servers.mjs';

async function startOwnServers(group, {id, dataDirectory}) {
  checkPrerequisites();
  const previewPort = await probePort(0);

  async function servePreview() {
    await startPreview(group, previewPort);
    process.env.E2E_PREVIEW_URL = formatLocalUrl(previewPort);
    await buildPreviewBundle(process.env.E2E_PREVIEW_URL);
  }

  async function serveApi() {
    const databaseUrl = await prepareTestDatabase(group, locateRegion(id, dataDirectory));
    const port = await probePort(0);
    await startApi(group, {port, previewPort, databaseUrl});
    process.env.E2E_API_URL = formatLocalUrl(port);
  }

  await Promise.all([servePreview(), serveApi()]);
}

/** Playwright's global set-up. The workers read the servers' addresses from the environment. */
export default async function startServers(config) {
  const group = createProcessGroup();
  if (process.env.E2E_REUSE_SERVERS) {
    process.env.E2E_API_URL ??= formatLocalUrl(DEFAULT_PORTS.API_PORT);
    process.env.E2E_PREVIEW_URL ??= formatLocalUrl(DEFAULT_PORTS.PREVIEW_PORT);
    await buildPreviewBundle(process.env.E2E_PREVIEW_URL);
  } else {
    await startOwnServers(group, config.metadata.region);
  }
  return group.stopAll;
}
