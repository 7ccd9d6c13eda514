import {createHash} from 'node:crypto';
import {existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {DATA_DIRECTORY, getServerTool, ROOT_DIRECTORY, SERVER_DIRECTORY} from './paths.mjs';
import {SetupError} from './SetupError.mjs';

export const DATABASE_URL = process.env.DATABASE_URL || 'postgresql://postgres@127.0.0.1:5432/kufe';
export const SAMPLE_REGION_ID = 'sample';

const GENERATOR_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/sample_region');
const IMPORTER_DIRECTORIES = [
  GENERATOR_DIRECTORY,
  ...['kufe_server', 'regions'].map(name => path.join(SERVER_DIRECTORY, name)),
];

/** Hashes the Python and TOML files below `directories`. */
function computeSourceHash(directories) {
  const hash = createHash('sha256');
  for (const directory of directories) {
    const names = readdirSync(directory, {recursive: true}).filter(name =>
      /\.(py|toml)$/.test(name),
    );
    names.sort().forEach(name => hash.update(readFileSync(path.join(directory, name))));
  }
  return hash.digest('hex');
}

/** Runs `task` unless its last run succeeded on the same sources and `isOutputPresent`. */
async function runIfOutdated({name, sourceDirectories, isOutputPresent}, task) {
  const hashPath = path.join(DATA_DIRECTORY, `${name}.sha256`);
  const sourceHash = computeSourceHash(sourceDirectories);
  if (isOutputPresent && existsSync(hashPath) && readFileSync(hashPath, 'utf8') === sourceHash) {
    return;
  }
  mkdirSync(DATA_DIRECTORY, {recursive: true});
  rmSync(hashPath, {force: true});
  await task();
  writeFileSync(hashPath, sourceHash);
}

/** Returns the manifest and the data directory of the sample region or of one in server/regions. */
export function locateRegion(id, dataDirectory) {
  if (id === SAMPLE_REGION_ID) {
    const manifestPath = path.join(GENERATOR_DIRECTORY, 'sample.toml');
    return {id, manifestPath, dataDirectory: path.join(DATA_DIRECTORY, 'sample')};
  }
  const manifestPath = path.join(SERVER_DIRECTORY, 'regions', `${id}.toml`);
  if (!existsSync(manifestPath)) {
    throw new SetupError(
      `REGION is "${id}": add server/regions/${id}.toml or name another region.`,
    );
  }
  return {id, manifestPath, dataDirectory: dataDirectory && path.resolve(dataDirectory)};
}

function generateSampleRegion(group, {dataDirectory}) {
  const target = {
    name: 'sample-region',
    sourceDirectories: [GENERATOR_DIRECTORY],
    isOutputPresent: existsSync(path.join(dataDirectory, 'base-map.mbtiles')),
  };
  const commandLine = [getServerTool('python'), '-m', 'dev.sample_region.generate', dataDirectory];
  return runIfOutdated(target, () => {
    console.log('Generating the sample region');
    return group.runCommand(commandLine, {isOutputShown: true});
  });
}

/** Creates the database if it is missing, migrates it, and returns its region's id or ''. */
export async function prepareDatabase(group, databaseUrl) {
  const options = {env: {DATABASE_URL: databaseUrl}};
  await group.runCommand([getServerTool('kufe-admin'), 'migrate'], options);
  return group.runCommand([getServerTool('kufe-admin'), 'show-region'], options);
}

/** Imports a region from `locateRegion`, replacing the database's region. */
export async function importRegion(group, databaseUrl, region) {
  const {id, manifestPath, dataDirectory} = region;
  if (id === SAMPLE_REGION_ID) {
    await generateSampleRegion(group, region);
  } else if (!dataDirectory) {
    throw new SetupError(`Set REGION_DATA_DIRECTORY to the directory with the data of "${id}".`);
  } else if (!existsSync(dataDirectory)) {
    throw new SetupError(`${dataDirectory} is missing: put the data of "${id}" there.`);
  }
  console.log(`Importing the region "${id}"`);
  await group.runCommand(
    [getServerTool('kufe-admin'), 'import-region', manifestPath, '--data-directory', dataDirectory],
    {env: {DATABASE_URL: databaseUrl}, isOutputShown: true},
  );
}

/**
 * Returns the address of a database, beside the development database, that holds `region` as the
 * current importer produces it.
 */
export async function prepareTestDatabase(group, region) {
  const name = `kufe_e2e_${region.id}`;
  // libpq also accepts addresses without a host, which `URL` cannot change the path of.
  const databaseUrl = DATABASE_URL.replace(/^([^/]*\/\/[^/]*\/)[^?]*/, `$1${name}`);
  const loadedRegionId = await prepareDatabase(group, databaseUrl);
  await runIfOutdated(
    {name, sourceDirectories: IMPORTER_DIRECTORIES, isOutputPresent: loadedRegionId === region.id},
    () => importRegion(group, databaseUrl, region),
  );
  return databaseUrl;
}
