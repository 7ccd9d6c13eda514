import {expect, test} from './support/fixtures';

test('gives the time to set off by', async ({app, page}) => {
  await app.open({time: '2027-01-10T10:00:00+01:00'});

  await app.openRun('Firnauer Alm');

  // Sunset is at 16:44; the outing takes 55 min and the margin is 15 min.
  await expect(page.getByText('Set off by 15:30')).toBeVisible();
});

test('says when the sun reaches a run on a south slope', async ({app, page}) => {
  await app.open({time: '2027-01-10T10:00:00+01:00'});

  await app.openRun('Firnauer Alm');

  await expect(page.getByText(/^(08|09|10):\d0–1[456]:\d0$/)).toBeVisible();
});

test('reads the elevation profile under a finger', async ({app, page}) => {
  await app.open();
  await app.openRun('Firnauer Alm');

  await page.getByRole('img', {name: /^Elevation profile/}).click();

  await expect(page.getByText(/^[\d.]+\skm · [\d,]+\sm$/)).toBeVisible();
});

test('scrubs the elevation profile to its end with a drag', async ({app, page}) => {
  await app.open();
  await app.openRun('Firnauer Alm');

  await app.swipe(page.getByRole('img', {name: /^Elevation profile/}), {deltaX: 160, deltaY: 40});

  await expect(page.getByText(/^5\.3\skm · [\d,]+\sm$/)).toBeVisible();
});

test('shows the catalog’s age, the credits and the version in Settings', async ({app, page}) => {
  await app.open();
  const {region} = await app.fetchCatalog();

  await page.getByRole('button', {name: 'Settings', exact: true}).click();

  await expect(page.getByText(/^13 runs · updated/)).toBeVisible();
  await expect(page.getByText(region.attribution[0], {exact: true})).toBeVisible();
  await expect(page.getByText(/^Kufe \d+\.\d+/)).toBeVisible();
});

test.describe('on a German device', () => {
  test.use({locale: 'de-AT'});

  test('uses German words and numbers', async ({app, page}) => {
    await app.open();

    await app.openRun('Firnauer Alm');

    await expect(page.getByLabel(/^Länge, km: \d,\d$/)).toBeVisible();
    await expect(page.getByLabel('Aufstieg: Lift oder zu Fuß')).toBeVisible();
  });
});

test('follows the system to the dark theme', async ({app, page}) => {
  await app.open();
  const title = page.getByRole('heading', {name: 'Runs'});
  await expect(title).toHaveCSS('color', 'rgb(18, 22, 31)');

  await page.emulateMedia({colorScheme: 'dark'});

  await expect(title).toHaveCSS('color', 'rgb(255, 255, 255)');
});
