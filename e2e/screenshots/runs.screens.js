import {createCatalog, createRun} from '../../dev/testing/factories';
import {expect, test} from '../support/fixtures';

const MORNING = '2027-01-10T10:20:00+01:00';
const EVENING = '2027-01-10T18:00:00+01:00';
const TWO_DAYS_MS = 48 * 60 * 60 * 1000;
const LONG_NAME = 'Naturrodelbahn Oberhochleitenalm – Untergschwendtnerhof Nord';
const IN_FIRNAU = {permissions: {location: 'granted'}, position: {lat: 47.158, lon: 11.38}};

const scrollToCenter = locator => locator.evaluate(node => node.scrollIntoView({block: 'center'}));

test('first launch', async ({app, page, capture}) => {
  await app.open({isNoticeAcknowledged: false});
  await capture('notice');

  await app.pressButton('common.ok');
  await expect(page.getByTestId('run-row').first()).toBeVisible();
  await capture('runs-without-location');

  await app.pressButton('runs.distanceHint.noPermission');
  await capture('runs-location-sheet');
});

test('runs without a catalog', async ({app, capture}) => {
  await app.open({isConnected: false});
  await capture('runs-offline');

  await app.relaunch({isConnected: true, serverMode: 'timeout'});
  await capture('runs-loading');
});

test('runs', async ({app, page, capture}) => {
  await app.open(IN_FIRNAU);
  await page.getByRole('radio', {name: app.t('runs.sort.distance')}).click();
  await capture('runs');

  await page.getByRole('searchbox').fill('Davos');
  await expect(page.getByText(app.t('runs.noSearchMatch', {query: 'Davos'}))).toBeVisible();
  await capture('runs-no-match');

  await app.pressButton('runs.clearSearch');
  await app.pressButton('runs.filters.title');
  await page.getByRole('checkbox', {name: app.t('common.difficulty.easy')}).click();
  await page.getByRole('checkbox', {name: app.t('runs.filters.isFloodlit')}).click();
  await capture('runs-filters');

  await page.getByRole('checkbox', {name: app.t('runs.filters.isFavorite')}).click();
  await app.pressButton('runs.filters.showRuns', {count: 0});
  await capture('runs-no-filter-match');
});

test('run detail', async ({app, page, capture}) => {
  await app.open({time: MORNING});
  await app.openRun('Firnauer Alm');
  await app.pressButton('runs.addFavorite');
  await capture('run-detail');

  await scrollToCenter(page.getByText(app.t('runs.sunlight.title')));
  await page.getByRole('img', {name: app.t('common.profile.title')}).click();
  await capture('run-detail-profile');

  await scrollToCenter(page.getByText(app.t('runs.about')));
  await capture('run-detail-facts');
});

test('run detail offline in the evening', async ({app, device, page, capture}) => {
  await app.open({time: EVENING});
  await expect(page.getByTestId('run-row').first()).toBeVisible();
  await device.setConnected(false);
  await app.openRun('Weißlahn');

  await app.pressButton('runs.directions');
  await capture('run-detail-offline');
});

test('settings', async ({app, page, capture}) => {
  await app.open();
  await expect(page.getByTestId('run-row').first()).toBeVisible();
  await app.pressButton('settings.title');
  await capture('settings');

  await scrollToCenter(page.getByText(app.t('settings.privacy')));
  await capture('settings-credits');
});

test('a long name, and a run that leaves the catalog', async ({
  app,
  device,
  fixtureServer,
  page,
  capture,
}) => {
  const run = createRun({name: LONG_NAME, place: 'Sankt Sigmund im Sellrain', durationMin: null});
  fixtureServer.setCatalog(createCatalog({runs: [run]}));
  await app.open({server: 'fixture', ...IN_FIRNAU});
  await expect(page.getByTestId('run-row')).toBeVisible();
  await capture('runs-long-name');

  await app.openRun(LONG_NAME);
  await scrollToCenter(page.getByRole('heading', {name: LONG_NAME}));
  await capture('run-detail-long-name');

  fixtureServer.setCatalog(createCatalog({version: 'next'}));
  await device.setTimeMs((await device.getTimeMs()) + TWO_DAYS_MS);
  await device.setForeground(false);
  await device.setForeground(true);
  await expect(page.getByText(app.t('runs.removed'))).toBeVisible();
  await capture('run-detail-removed');
});

test('start-up failure', async ({app, page, capture}) => {
  app.allowConsoleMessage(/^Start-up failed/);
  await app.open({isNoticeAcknowledged: false, isStorageFull: true});
  await expect(page.getByText(app.t('common.failure.storageTitle'))).toBeVisible();
  await capture('start-up-failure');
});

test('render failure', async ({app, page, capture}) => {
  app.allowConsoleMessage(/Pager failed to render/);
  await app.open();
  await page.evaluate(() => {
    window.simulator.runtime.services.views.Pager = () => {
      throw new Error('Pager failed to render');
    };
  });
  await app.openRun('Firnauer Alm');
  await expect(page.getByText(app.t('common.failure.title'))).toBeVisible();
  await capture('render-failure');
});
