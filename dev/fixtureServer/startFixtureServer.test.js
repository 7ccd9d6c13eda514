import {zCatalog} from '../../src/data/api/generated/schemas';
import {startFixtureServer} from './startFixtureServer';

let server;
const fetchRoute = route => fetch(server.url + route);

beforeEach(async () => {
  server = await startFixtureServer(0);
});
afterEach(() => server.stop());

it('serves a catalog of the API’s schema with one run without a duration', async () => {
  const {runs} = zCatalog.parse(await (await fetchRoute('/catalog')).json());

  expect(runs.filter(run => run.durationMin === null)).toHaveLength(1);
});

it('serves a blank style and empty tiles', async () => {
  expect(await (await fetchRoute('/style.json')).json()).toMatchObject({layers: []});
  expect((await fetchRoute('/tiles/0/0/0.pbf')).status).toBe(204);
});

it('answers 500 in the mode error', async () => {
  await server.setMode('error');

  expect((await fetchRoute('/catalog')).status).toBe(500);
});

it.each(['truncated', 'loginPage'])('answers 200 without valid JSON in the mode %s', async mode => {
  await server.setMode(mode);

  const response = await fetchRoute('/catalog');

  expect(response.status).toBe(200);
  await expect(response.json()).rejects.toMatchObject({name: 'SyntaxError'});
});

it('refuses an unknown mode', async () => {
  expect((await server.setMode('slow')).status).toBe(400);
});
