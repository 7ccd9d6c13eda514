import {createPointsXml, createTrackDocument, formatGpx} from '../dev/testing/gpxDocuments';
import {LIFT_LEG, RIDE_LEG, WALK_LEG, createTrackPoints} from '../dev/testing/trackPoints';
import {expect, test} from './support/fixtures';
import {queryMapFeatures} from './support/mapQueries';
import {addTracks, findTrackRow, importFile} from './support/trackFlows';

const EMPTY_MESSAGE = 'No tracks yet – record one or import a GPX file.';

const ALM = {
  name: 'Alm',
  points: createTrackPoints(),
  photos: [{pointIndex: 10}, {pointIndex: 30}],
};

const findFigure = (page, name) => page.getByRole('group', {name, exact: true});

test.beforeEach(({app}) => app.open());

test('acceptance check 9: the e-mailed GPX imports with the same point count', async ({
  app,
  device,
  page,
}) => {
  await addTracks({app, device, page}, [ALM]);
  await findTrackRow(page, 'Alm').click();

  await app.pressButton('tracks.email.action');

  await expect.poll(async () => (await device.getEffects()).mails).toHaveLength(1);
  const {attachments} = (await device.getEffects()).mails[0];
  expect(attachments.map(file => file.name)).toEqual(['Alm.gpx', 'Alm-1.jpg', 'Alm-2.jpg']);

  await app.pressButton('common.back');
  await importFile({app, device, page}, {name: 'Alm.gpx', content: attachments[0].bytes});
  await expect(page.getByText('Sat 9 Jan 2027 · Imported')).toBeVisible();
  const pointCounts = await page.evaluate(() =>
    window.simulator.runtime.store.getState().tracks.summaries.map(track => track.pointCount),
  );
  expect(pointCounts).toEqual([41, 41]);
});

test('acceptance check 10: a renamed text file is refused', async ({app, device, page}) => {
  await importFile({app, device, page}, {name: 'list.gpx', content: 'Milk, eggs, bread'});

  await expect(page.getByText('This file contains no readable track.')).toBeVisible();
  await app.pressButton('common.ok');
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('acceptance check 11: a swipe and a confirmation delete a track and its photos', async ({
  app,
  device,
  page,
}) => {
  await addTracks({app, device, page}, [ALM]);
  expect(await device.listFiles()).toHaveLength(2);

  await app.swipe(findTrackRow(page, 'Alm'), {deltaX: -150});
  await app.pressButton('common.delete');

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  expect(await device.listFiles()).toEqual([]);
});

test('a day on the lift shows its descents and adds to the winter', async ({app, device, page}) => {
  const points = createTrackPoints({legs: [WALK_LEG, RIDE_LEG, LIFT_LEG, RIDE_LEG]});
  await importFile({app, device, page}, {name: 'a.gpx', content: await formatGpx({points})});

  const descents = page.getByRole('button', {name: /^Descent \d/});
  await expect(descents).toHaveCount(2);
  await expect(descents.last()).toHaveText(/1\.0\skm.*120\sm.*3:20\smin.*18\skm\/h/);
  const listLineColors = async () =>
    new Set((await queryMapFeatures(page, 'track-line')).map(({properties}) => properties.color));
  await expect.poll(async () => (await listLineColors()).size).toBe(3);

  await descents.last().click();
  await expect(page.getByRole('heading', {name: 'Descent 2'})).toBeVisible();
  await expect.poll(async () => (await listLineColors()).size).toBe(2);

  await app.pressButton('common.back');
  await app.pressButton('common.back');
  await expect(page.getByRole('heading', {name: 'Winter 2026/27'})).toBeVisible();
  await expect(findFigure(page, 'Descents: 2')).toBeVisible();
  await expect(findFigure(page, 'Sledded, km: 2.0')).toBeVisible();
  await expect(findFigure(page, 'Drop, m: 240')).toBeVisible();
});

test('a long file from a messenger is imported and can be followed', async ({
  app,
  device,
  page,
}) => {
  const content = createTrackDocument({nameXml: 'Plan', pointsXml: createPointsXml(20_000)});
  await expect(page.getByRole('tab').first()).toBeVisible();

  await device.openFileFromOtherApp({name: null, content});
  await expect(findFigure(page, 'Distance, km: 22.2')).toBeVisible();
  await app.pressButton('tracks.follow');

  await expect(app.getButton('map.navigation.end')).toBeVisible();
});
