import {createRouteFixes} from '../../dev/device/createRouteFixes';
import {createPointsXml, createTrackDocument} from '../../dev/testing/gpxDocuments';
import {test} from '../support/fixtures';
import {waitForMapIdle} from '../support/mapQueries';
import {
  addTracks,
  findTrackRow,
  importFile,
  openSettings,
  restoreFile,
} from '../support/trackFlows';

const FAMILY_DAY = 'Firnauer Alm with the kids';
const LONG_NAME = 'Mondscheinrodeln vom Großen Zirmkopf mit Oma, Opa und Cousin';
const ROUTE = 'Weißlahn (planned)';

function createLeg(geometry, kind) {
  const [top, bottom] = [geometry[0], geometry.at(-1)];
  const legs = {
    walk: {line: [...geometry].reverse(), speedMps: 0.95},
    lift: {line: [bottom, top], speedMps: 3},
    rest: {line: [top, {...top, lat: top.lat + 0.00002}], speedMps: 0.0015},
    ride: {line: geometry, speedMps: 6.2},
    slowRide: {line: geometry, speedMps: 4.6},
  };
  return legs[kind];
}

/** Returns the points of an outing on `run`, one every 5 s. */
function createOuting(run, startTime, legKinds) {
  let startMs = Date.parse(startTime);
  return legKinds.flatMap(kind => {
    const {line, speedMps} = createLeg(run.geometry, kind);
    const fixes = createRouteFixes(line, {speedMps, startMs});
    startMs = fixes.at(-1).timestampMs + 5000;
    return fixes
      .filter((_, index) => index % 5 === 0)
      .map(({lat, lon, altM, timestampMs}) => ({lat, lon, altM, timeMs: timestampMs}));
  });
}

async function openWithTracks(fixtures) {
  const {app} = fixtures;
  await app.open({hasMailAccount: false});
  const {runs} = await app.fetchCatalog();
  const findRun = id => runs.find(run => run.id === `sample-${id}`);
  const alm = findRun('firnauer-alm');
  const pictures = await Promise.all(
    alm.imageUrls.map(async url => (await fetch(process.env.E2E_API_URL + url)).arrayBuffer()),
  );

  await addTracks(fixtures, [
    {
      name: FAMILY_DAY,
      points: createOuting(alm, '2027-01-09T10:05+01:00', [
        'walk',
        'rest',
        'slowRide',
        'lift',
        'ride',
      ]),
      photos: pictures.map((bytes, index) => ({
        pointIndex: 1100 * index,
        bytes: new Uint8Array(bytes),
      })),
    },
    {
      name: LONG_NAME,
      points: createOuting(findRun('zirmkopf'), '2027-01-05T18:30+01:00', ['lift', 'ride']),
    },
    {
      name: ROUTE,
      source: 'imported',
      points: findRun('weisslahn').geometry.map(({lat, lon}) => ({
        lat,
        lon,
        altM: null,
        timeMs: null,
      })),
    },
    {
      name: 'Seeblick',
      points: createOuting(findRun('seeblick'), '2026-12-27T13:00+01:00', ['walk', 'ride']),
    },
    {
      name: 'Bärenleite',
      points: createOuting(findRun('baerenleite'), '2026-02-14T11:00+01:00', ['walk', 'ride']),
    },
  ]);
}

function scrollToTop(locator, offset = 0) {
  return locator.evaluate((element, margin) => {
    element.style.scrollMarginTop = `${margin}px`;
    element.scrollIntoView({block: 'start'});
  }, offset);
}

test('empty list and import', async ({app, device, page, capture}) => {
  const fixtures = {app, device, page};
  await app.open();
  await app.openTab(app.t('common.tabs.tracks'));
  await capture('tracks-empty');

  await app.pressButton('tracks.add.title');
  await capture('tracks-add');
  await app.pressButton('common.close');

  await importFile(fixtures, {name: 'list.gpx', content: 'Milk, eggs, bread'});
  await page.getByText(app.t('tracks.import.failures.noTrack')).waitFor();
  await capture('tracks-import-refused');
  await app.pressButton('common.ok');

  const pointsXml = '<trkpt lat="47.16" lon="11.38"/><trkpt lat="" lon=""/>';
  const file = {name: 'hut.gpx', content: createTrackDocument({nameXml: 'Hut', pointsXml})};
  await importFile(fixtures, file);
  await waitForMapIdle(page);
  await capture('track-detail-single-point');
  await app.pressButton('common.back');

  await importFile(fixtures, file);
  await page.getByText(app.t('tracks.import.duplicateTitle')).waitFor();
  await capture('tracks-import-duplicate');
  await app.pressButton('common.close');

  // The first database write of the import never returns, so its progress stays on the screen.
  await page.evaluate(() => {
    window.simulator.runtime.services.database.executeBatch = () => new Promise(() => {});
  });
  const content = createTrackDocument({pointsXml: createPointsXml(40_000)});
  await importFile(fixtures, {name: 'Winter week 2027.gpx', content});
  await page.getByRole('progressbar').waitFor();
  await capture('tracks-import-progress');
});

test('list', async ({app, device, page, capture}) => {
  await openWithTracks({app, device, page});
  await capture('tracks-list');

  await app.swipe(findTrackRow(page, FAMILY_DAY), {deltaX: -120});
  await page.getByText(app.t('tracks.delete.title')).waitFor();
  await capture('tracks-delete');
  await app.pressButton('common.cancel');

  await scrollToTop(findTrackRow(page, ROUTE));
  await scrollToTop(findTrackRow(page, 'Seeblick'));
  await capture('tracks-list-earlier-winter');

  // A deletion reloads the list.
  await page.evaluate(() => {
    window.simulator.runtime.services.database.executeQuery = () =>
      Promise.reject(new Error('I/O'));
  });
  await app.swipe(findTrackRow(page, 'Seeblick'), {deltaX: -120});
  await app.pressButton('common.delete');
  await page.getByText(app.t('tracks.loadFailed')).waitFor();
  await capture('tracks-load-failed');
});

test('detail', async ({app, device, page, capture}) => {
  const fixtures = {app, device, page};
  const findHeading = key => page.getByRole('heading', {name: app.t(key)}).last();
  await openWithTracks(fixtures);
  await findTrackRow(page, FAMILY_DAY).click();
  await waitForMapIdle(page);
  await capture('track-detail');

  await scrollToTop(findHeading('common.profile.title'), 90);
  await capture('track-detail-descents');
  await scrollToTop(findHeading('tracks.photos.title'), 90);
  await capture('track-detail-facts');

  await app.pressButton('tracks.rename.action');
  await capture('track-rename');
  await app.pressButton('common.close');

  await app.pressButton('tracks.email.action');
  await page.getByText(app.t('tracks.email.noAccount.title'), {exact: true}).waitFor();
  await capture('track-email-no-account');
  await app.pressButton('common.cancel');

  await page.getByRole('button', {name: app.t('tracks.descents.numbered', {number: 2})}).click();
  await waitForMapIdle(page);
  await capture('track-map-descent');
});

test('detail with a long name or unknown figures', async ({app, device, page, capture}) => {
  await openWithTracks({app, device, page});
  await findTrackRow(page, LONG_NAME).click();
  await waitForMapIdle(page);
  await capture('track-detail-long-name');
  await app.pressButton('common.back');

  await findTrackRow(page, ROUTE).click();
  await waitForMapIdle(page);
  await capture('track-detail-route');
  await scrollToTop(page.getByText(app.t('tracks.noProfile')), 120);
  await capture('track-detail-route-facts');
});

test('photos too large for an e-mail', async ({app, device, page, capture}) => {
  await openWithTracks({app, device, page});
  await findTrackRow(page, FAMILY_DAY).click();
  await waitForMapIdle(page);
  await page.evaluate(() => {
    window.simulator.runtime.services.files.getSize = async () => 15_000_000;
  });

  await app.pressButton('tracks.email.action');
  await page.getByText(app.t('tracks.email.photosTooLarge.title')).waitFor();
  await capture('track-email-photos-too-large');
});

test('unreadable points', async ({app, device, page, capture}) => {
  await openWithTracks({app, device, page});
  await page.evaluate(() => {
    window.simulator.runtime.services.database.executeQuery = () =>
      Promise.reject(new Error('I/O'));
  });

  await findTrackRow(page, FAMILY_DAY).click();
  await page.getByText(app.t('tracks.map.loadFailed')).waitFor();
  await capture('track-detail-unreadable');
});

test('loading points', async ({app, device, page, capture}) => {
  await openWithTracks({app, device, page});
  await page.evaluate(() => {
    window.simulator.runtime.services.database.executeQuery = () => new Promise(() => {});
  });

  await findTrackRow(page, FAMILY_DAY).click();
  await page.getByRole('button', {name: app.t('tracks.follow')}).waitFor();
  await capture('track-detail-loading');
});

test('backup', async ({app, device, page, capture}) => {
  const fixtures = {app, device, page};
  await openWithTracks(fixtures);
  await openSettings(fixtures);
  await capture('settings-backup');

  await app.pressButton('tracks.backup.create.action');
  await page.waitForFunction(() => window.simulator.device.getEffects().shares.length > 0);
  const {shares} = await device.getEffects();
  await restoreFile(fixtures, shares[0].attachments[0].bytes);
  await page.getByText(app.t('tracks.backup.restore.doneTitle')).waitFor();
  await capture('backup-restored');
  await app.pressButton('common.ok');

  await restoreFile(fixtures, Buffer.from('Milk, eggs, bread'));
  await page.getByText(app.t('tracks.backup.restore.failureTitle')).waitFor();
  await capture('backup-refused');
  await app.pressButton('common.ok');

  // Each copy takes long enough to report progress, and the archive is never finished.
  await page.evaluate(() => {
    const {archive, files} = window.simulator.runtime.services;
    files.copyFile = () => new Promise(resolve => setTimeout(resolve, 50));
    archive.createZip = () => new Promise(() => {});
  });
  await app.pressButton('tracks.backup.create.action');
  await page.getByRole('progressbar').waitFor();
  await capture('backup-progress');
});
