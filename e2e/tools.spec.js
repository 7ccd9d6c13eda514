import {expect, test} from './support/fixtures';
import {openTool} from './support/openTool';
import {createPeak} from '../dev/testing/peakFactories';

const LOCATED = {permissions: {location: 'granted'}};

async function openPeakFinder({app, page, fixtureServer}, options) {
  await fixtureServer.setPeaks([createPeak({name: 'Nordspitze', bearingDeg: 10})]);
  await app.open({...LOCATED, server: 'fixture', pose: {headingDeg: 10, pitchDeg: 90}, ...options});
  await openTool({app, page}, 'peakFinder');
}

async function measureCenterX(locator) {
  const {x, width} = await locator.boundingBox();
  return x + width / 2;
}

test('acceptance check 12: a phone at 32° reads 32° in orange', async ({app, page, device}) => {
  await app.open();
  await openTool({app, page}, 'slopeMeter');

  await device.setPose({pitchDeg: 32});

  await expect(page.getByText('32°', {exact: true})).toHaveCSS('color', 'rgb(251, 146, 60)');
});

test('the compass reads east, flat and upright', async ({app, page, device}) => {
  await app.open({...LOCATED, pose: {headingDeg: 90}});
  await openTool({app, page}, 'compass');
  await expect(page.getByText('90°', {exact: true})).toBeVisible();

  await device.setPose({headingDeg: 95, pitchDeg: 90});

  await expect(page.getByText('95°', {exact: true})).toBeVisible();
});

test('the altimeter works offline', async ({app, page}) => {
  await app.open({...LOCATED, isConnected: false});

  await openTool({app, page}, 'altimeter');

  await expect(page.getByLabel('Above sea level, m: 574')).toBeVisible();
});

test('a drag moves the peak labels until the alignment is reset', async ({
  app,
  page,
  fixtureServer,
}) => {
  await openPeakFinder({app, page, fixtureServer});
  const label = page.getByTestId('peak-label').filter({hasText: 'Nordspitze'});
  const centerX = page.viewportSize().width / 2;
  await expect.poll(() => measureCenterX(label)).toBeCloseTo(centerX, -1);

  await app.swipe(page.getByTestId('peak-overlay'), {deltaX: -80});
  await expect.poll(() => measureCenterX(label)).toBeCloseTo(centerX - 80, -1);

  await page.getByRole('button', {name: 'Reset alignment'}).click();
  await expect.poll(() => measureCenterX(label)).toBeCloseTo(centerX, -1);
});

test('a clockwise roll moves a summit above the center to the left', async ({
  app,
  page,
  fixtureServer,
}) => {
  await openPeakFinder(
    {app, page, fixtureServer},
    {pose: {headingDeg: 10, pitchDeg: 90, rollDeg: 30}},
  );
  const label = page.getByTestId('peak-label').filter({hasText: 'Nordspitze'});

  // The label's center is about 170 px above the view's, and sin 30° is 0.5.
  const expectedX = page.viewportSize().width / 2 - 85;
  await expect.poll(() => measureCenterX(label)).toBeCloseTo(expectedX, -1);
});

test('the peak list replaces a refused camera', async ({app, page, fixtureServer}) => {
  await openPeakFinder({app, page, fixtureServer}, {promptAnswers: {camera: 'blocked'}});

  await expect(page.getByTestId('peak-row').first()).toContainText('Nordspitze');
  await expect(page.getByRole('button', {name: 'Open settings'})).toBeVisible();
});

test('the emergency page opens the dialer with 112', async ({app, page, device}) => {
  await app.open(LOCATED);
  await openTool({app, page}, 'emergency');

  await page.getByRole('button', {name: 'Call 112'}).click();

  await expect.poll(async () => (await device.getEffects()).openedUrls).toEqual(['tel:112']);
});
