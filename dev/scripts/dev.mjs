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

async function startServers(group) {
  checkPrerequisites();
  const apiPort = await reservePort('API_PORT');
  const metroPort = await reservePort('METRO_PORT');
  const previewPort = await reservePort('PREVIEW_PORT');
  const region = locateRegion(REGION || SAMPLE_REGION_ID, REGION_DATA_DIRECTORY);

  console.log('Preparing the database');
  const loadedRegionId = await prepareDatabase(group, DATABASE_URL);
  const isRegionLoaded = REGION ? loadedRegionId === REGION : loadedRegionId !== '';

  async function serveApi() {
    if (!isRegionLoaded) {
      await importRegion(group, DATABASE_URL, region);
    }
    console.log('Starting the API and building the preview');
    const host = API_HOST || undefined;
    return startApi(group, {host, port: apiPort, previewPort, databaseUrl: DATABASE_URL});
  }

  async function servePreview() {
    const server = await startPreview(group, previewPort);
    // The developer can fix a build error while the servers run.
    await buildPreviewBundle(formatLocalUrl(previewPort)).catch(error =>
      console.error(error.message),
    );
    return server;
  }

  const servers = await Promise.all([
    serveApi(),
    servePreview(),
    startPhoneBundler(group, metroPort),
  ]);
  const apiUrl = formatLocalUrl(apiPort);
  const previewQuery = apiPort === DEFAULT_PORTS.API_PORT ? '' : `/?api=${apiUrl}`;
  console.log(`
Kufe is running on the region "${isRegionLoaded ? loadedRegionId : region.id}". Ctrl-C stops it.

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
