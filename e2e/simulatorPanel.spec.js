import {expect, test} from './support/fixtures';

// Playwright's own color scheme would override the one that the panel gives the phone.
test.use({viewport: {width: 1440, height: 900}, colorScheme: null});

function getPanelSection(page, name) {
  return page.getByRole('region', {name, exact: true});
}

async function openPreview(page, fixtureServer) {
  const query = new URLSearchParams({api: fixtureServer.url, notice: 'acknowledged'});
  await page.goto(`${process.env.E2E_PREVIEW_URL}/?${query}`);
  const phone = page.frameLocator('iframe');
  await expect(phone.getByTestId('run-row')).toHaveCount(4);
  return phone;
}

test('plays a run to its lower end', async ({page, fixtureServer}) => {
  await openPreview(page, fixtureServer);
  await page.getByRole('button', {name: '60×'}).click();

  await page.getByRole('button', {name: 'Ride down'}).click();

  await expect(page.getByLabel('Latitude')).toHaveValue('47.28000');
  await expect(page.getByLabel('Altitude, m')).toHaveValue('1000');
});

test('lets the app notice a permission granted in the panel', async ({page, fixtureServer}) => {
  const phone = await openPreview(page, fixtureServer);

  await getPanelSection(page, 'Permissions').getByLabel('Location').selectOption('Granted');

  await expect(getPanelSection(page, 'App').getByText('GPS')).toBeVisible();
  await expect(phone.getByTestId('run-row').first()).toContainText('km away');
});

test('relaunches the app in German', async ({page, fixtureServer}) => {
  const phone = await openPreview(page, fixtureServer);

  await page.getByRole('button', {name: 'Deutsch'}).click();

  await expect(phone.getByRole('tab', {name: 'Karte'})).toBeVisible();
});

test('switches the phone to the dark theme', async ({page, fixtureServer}) => {
  const phone = await openPreview(page, fixtureServer);

  await page.getByRole('button', {name: 'Dark'}).click();

  const checkIsDark = () => matchMedia('(prefers-color-scheme: dark)').matches;
  await expect.poll(() => phone.locator('body').evaluate(checkIsDark)).toBe(true);
});

test('restores the default device when all data is erased', async ({page, fixtureServer}) => {
  await openPreview(page, fixtureServer);
  await page.getByLabel('Storage full').check();

  await page.getByRole('button', {name: 'Erase all data'}).click();

  await expect(page.getByLabel('Storage full')).not.toBeChecked();
});

test('fills a window of a phone’s size with the app', async ({page, fixtureServer}) => {
  await page.setViewportSize({width: 375, height: 667});

  await openPreview(page, fixtureServer);

  const frameBox = await page.locator('iframe').boundingBox();
  expect(frameBox).toEqual({x: 0, y: 0, width: 375, height: 667});
});
