import {expect, test} from './support/fixtures';

test('keeps the catalog and its pictures across a relaunch without a network', async ({
  app,
  page,
}) => {
  const firstThumbnail = page.getByTestId('run-row').first().locator('img');
  await app.open();
  await expect(firstThumbnail).toBeVisible();

  await app.relaunch({isConnected: false});

  await expect(firstThumbnail).toBeVisible();
});

test('keeps files across a relaunch', async ({app, device, page}) => {
  await app.open();
  const directory = await page.evaluate(() => window.simulator.services.files.documentsDirectory);
  await device.writeFile(`${directory}/note.bin`, Buffer.from([1, 2, 3]));

  await app.relaunch();

  const [path] = await device.listFiles();
  expect(await device.readFile(path)).toEqual(Buffer.from([1, 2, 3]));
});

test('loads the fixed catalog once the fixture server stops answering 500', async ({
  app,
  fixtureServer,
  page,
}) => {
  const retryButton = page.getByRole('button', {name: 'Retry'});
  await fixtureServer.setMode('error');
  await app.open({server: 'fixture'});
  await expect(retryButton).toBeVisible();

  await fixtureServer.setMode('ok');
  await retryButton.click();

  await expect(page.getByTestId('run-row')).toHaveCount(4);
});

test('moves the pager to its second page on a swipe', async ({app, page}) => {
  const pager = page.getByTestId('pager');
  await app.open({server: 'fixture'});
  await app.openRun('Zirbenweg');

  await app.swipe(pager, {deltaX: -190});

  await expect(pager.locator('img').nth(1)).toBeInViewport({ratio: 0.99});
});

test('moves the pager to its second page on a drag of the mouse', async ({app, page}) => {
  const pager = page.getByTestId('pager');
  await app.open({server: 'fixture'});
  await app.openRun('Zirbenweg');

  await pager.dragTo(pager, {sourcePosition: {x: 300, y: 150}, targetPosition: {x: 100, y: 150}});

  await expect(pager.locator('img').nth(1)).toBeInViewport({ratio: 0.99});
});

test.describe('at 130% text size', () => {
  test.use({textScale: 1.3});

  test('scales body text from 15 to 19.5 pixels', async ({app, page}) => {
    await app.open({server: 'fixture'});

    await expect(page.getByText('2.0 km').first()).toHaveCSS('font-size', '19.5px');
  });
});
