import {expect, test} from './support/fixtures';
import {readRunRowLabels, readRunRowNames} from './support/runRows';

const NEAR_DACHSGRABEN = {lat: 47.153, lon: 11.373, altM: 900};
const EMPTY_CATALOG_MESSAGE = 'No runs loaded yet – connect to download the catalog';

const pollNames = page => expect.poll(() => readRunRowNames(page));

test.describe('the whole list', () => {
  // Tall enough for the list to render all 13 rows.
  test.use({viewport: {width: 390, height: 2000}});

  test('acceptance check 1: lists the catalog A–Z after the notice', async ({app, page}) => {
    await app.open({isNoticeAcknowledged: false});
    const {runs} = await app.fetchCatalog();

    await app.pressButton('common.ok');

    await pollNames(page).toEqual(runs.map(run => run.name).sort(new Intl.Collator('en').compare));
  });

  test('acceptance check 3: sorts by distance, nearest first', async ({app, page}) => {
    await app.open({permissions: {location: 'granted'}, position: NEAR_DACHSGRABEN});

    await page.getByRole('radio', {name: 'Distance'}).click();

    await expect.poll(async () => (await readRunRowNames(page))[0]).toBe('Dachsgraben');
    const labels = await readRunRowLabels(page);
    const distancesKm = labels.map(label => Number(label.match(/([\d.]+) km away/)[1]));
    expect(distancesKm).toEqual([...distancesKm].sort((first, second) => first - second));
  });

  test('acceptance check 4: sorts a run without a duration last', async ({app, page}) => {
    await app.open();

    await page.getByRole('radio', {name: 'Duration'}).click();

    await expect.poll(async () => (await readRunRowNames(page))[0]).toBe('Zwergerlwiese');
    await expect
      .poll(async () => (await readRunRowLabels(page))[12])
      .toMatch(/^Weißlahn, .*Duration unknown/);
  });
});

test('acceptance check 2: offers Retry for an empty catalog while offline', async ({app, page}) => {
  await app.open({isConnected: false});

  await expect(page.getByText(EMPTY_CATALOG_MESSAGE)).toBeVisible();
  await expect(app.getButton('common.retry')).toBeVisible();
});

test('acceptance check 5: finds a place in lowercase without accents', async ({app, page}) => {
  await app.open();

  await page.getByRole('searchbox').fill('muhlwies');

  await pollNames(page).toEqual(['Ahornböden']);
});

test('acceptance check 6: does not hand off directions offline', async ({app, device, page}) => {
  await app.open();
  await app.openRun('Dachsgraben');
  await device.setConnected(false);

  await app.pressButton('runs.directions');

  await expect(page.getByText('Directions need a network connection')).toBeVisible();
  expect((await device.getEffects()).openedUrls).toEqual([]);
});

test('loads on Retry after the server failed', async ({app, fixtureServer, page}) => {
  app.allowConsoleMessage(/status of 500/);
  fixtureServer.setMode('error');
  await app.open({server: 'fixture'});
  await expect(page.getByText(EMPTY_CATALOG_MESSAGE)).toBeVisible();
  fixtureServer.setMode('ok');

  await app.pressButton('common.retry');

  await expect(page.getByText('4 runs')).toBeVisible();
});

test('combines filters with the search', async ({app, page}) => {
  await app.open();
  await page.getByRole('searchbox').fill('oberzirm');
  await app.pressButton('runs.filters.title');

  await page.getByRole('checkbox', {name: 'Floodlit'}).click();
  await app.pressButton('runs.filters.showRuns', {count: 1});

  await pollNames(page).toEqual(['Zwergerlwiese']);
});

test('finds a favorite again after a relaunch', async ({app, page}) => {
  await app.open();
  await app.openRun('Dachsgraben');
  await app.pressButton('runs.addFavorite');
  await expect(app.getButton('runs.removeFavorite')).toBeVisible();

  await app.relaunch();
  await app.pressButton('runs.filters.title');
  await page.getByRole('checkbox', {name: 'Favorites'}).click();
  await app.pressButton('runs.filters.showRuns', {count: 1});

  await pollNames(page).toEqual(['Dachsgraben']);
});
