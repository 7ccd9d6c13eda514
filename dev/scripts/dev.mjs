// Prepares the database and runs the API, Metro for phones and the browser preview until Ctrl-C.
import {DEFAULT_PORTS} from './ports.mjs';
import {checkPrerequisites} from './prerequisites.mjs';
import {createProcessGroup} from './processGroup.mjs';
import {
  DATABASE_URL,
  importRegion,
  locateRegion,
  prepareDatabase,
  SAMPLE_REGION_ID,
} from './regions.mjs';
import {
  buildPreviewBundle,
  formatLocalUrl,
  probePort,
  startApi,
  startPhoneBundler,
  startPreview,
} from './servers.mjs';
import {runScript, SetupError} from './SetupError.mjs';

const {API_HOST, REGION, REGION_DATA_DIRECTORY} = process.env;

async function reservePort(variableName) {
  const port = Number(process.env[variableName] || DEFAULT_PORTS[variableName]);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new SetupError(
      `Set ${variableName} to a port number, not "${process.env[variableName]}".`,
    );
  }
  if ((await probePort(port)) === null) {
    throw new SetupError(`Port ${port} is in use: stop its program or set ${variableName}.`);
  }
  return port;
}

/** Imports `region` if the database is empty or REGION names another. Returns the loaded id. */
async function loadRegion(group, region) {
  const loadedRegionId = await prepareDatabase(group, DATABASE_URL);
  if (REGION ? loadedRegionId === REGION : loadedRegionId !== '') {
    return loadedRegionId;
  }
  await importRegion(group, DATABASE_URL, region);
  return region.id;
}

async function startServers(group) {
  checkPrerequisites();
  const region = locateRegion(REGION || SAMPLE_REGION_ID, REGION_DATA_DIRECTORY);
  const apiPort = await reservePort('API_PORT');
  const metroPort = await reservePort('METRO_PORT');
  const previewPort = await reservePort('PREVIEW_PORT');

  async function serveApi() {
    const regionId = await loadRegion(group, region);
    console.log(`Starting the API on the region "${regionId}" and building the preview`);
    const host = API_HOST || undefined;
    return startApi(group, {host, port: apiPort, previewPort, databaseUrl: DATABASE_URL});
  }

  async function servePreview() {
    const server = await startPreview(group, previewPort);
    try {
      await buildPreviewBundle(formatLocalUrl(previewPort));
    } catch (error) {
      if (!(error instanceof SetupError)) {
        throw error;
      }
      // The developer can fix a build error while the servers run.
      console.error(error.message);
    }
    return server;
  }

  console.log('Preparing the database');
  const servers = await Promise.all([
    serveApi(),
    servePreview(),
    startPhoneBundler(group, metroPort),
  ]);
  const apiUrl = formatLocalUrl(apiPort);
  const previewQuery = apiPort === DEFAULT_PORTS.API_PORT ? '' : `/?api=${apiUrl}`;
  console.log(`
Kufe is running. Ctrl-C stops it.

  Browser preview   ${formatLocalUrl(previewPort)}${previewQuery}
  API               ${apiUrl}${API_HOST ? ` (listening on ${API_HOST})` : ''}
  Metro for phones  ${formatLocalUrl(metroPort)}
`);
  return servers;
}

async function runUntilInterrupted() {
  const group = createProcessGroup();
  const interruption = new Promise(resolve => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal => process.on(signal, resolve));
  });
  const failure = startServers(group).then(servers =>
    Promise.race(servers.map(server => server.failure)),
  );
  try {
    await Promise.race([interruption, failure]);
  } finally {
    await group.stopAll();
  }
}

await runScript(runUntilInterrupted);
