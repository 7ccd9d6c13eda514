import path from 'node:path';
import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const FAILING_IMPACTS = ['serious', 'critical'];

/** A spinner never comes to rest, so the wait for a still picture has a limit. */
const MAX_CAPTURE_COUNT = 5;

function waitForPictures(page) {
  return page.waitForFunction(() => {
    const {device} = window.simulator;
    const isDownloading =
      device.getState().serverMode !== 'timeout' &&
      device.getEffects().requests.some(({url, status}) => url.includes('/images/') && !status);
    return !isDownloading && [...document.images].every(image => image.complete);
  });
}

async function saveStillScreenshot(page, screenshotPath) {
  let previousBytes = Buffer.alloc(0);
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    await waitForPictures(page);
    const bytes = await page.screenshot({path: screenshotPath, animations: 'disabled'});
    if (bytes.equals(previousBytes)) {
      return;
    }
    previousBytes = bytes;
  }
}

async function findAccessibilityViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    // A phone scrolls by touch and by its screen reader, with no keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => FAILING_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`));
}

/** Saves screenshots/<variant>/<name>.png. A serious axe finding fails the test at its end. */
export async function captureScreen(page, variant, name) {
  await saveStillScreenshot(page, path.join(OUTPUT_DIRECTORY, variant, `${name}.png`));
  expect.soft(await findAccessibilityViolations(page), `axe on ${name}`).toEqual([]);
}
