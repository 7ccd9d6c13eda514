import {expect} from '@playwright/test';
import {createI18n} from '../../src/i18n/createI18n';
import {swipe} from './swipe';

const LAUNCH_TIMEOUT_MS = 90_000;

/** Creates the `app` fixture: the steps that most tests share. */
export function createAppDriver({page, locale, textScale, fixtureServer, consoleWatch}) {
  const {t} = createI18n([locale]);
  let serverUrl = process.env.E2E_API_URL;

  async function launchApp(parameters) {
    const query = new URLSearchParams({api: serverUrl, textScale, ...parameters});
    await page.goto(`${process.env.E2E_PREVIEW_URL}/phone?${query}`, {waitUntil: 'commit'});
    await page.waitForFunction(
      () => window.simulator || document.getElementById('build-error'),
      undefined,
      {timeout: LAUNCH_TIMEOUT_MS},
    );
    expect(await page.locator('#build-error').allTextContents()).toEqual([]);
  }

  /**
   * Installs and starts the app.
   *
   * @param {object} [options] The device's initial state, and:
   * @param {boolean} [options.isNoticeAcknowledged] False shows the first launch notice.
   * @param {'api'|'fixture'} [options.server] The real API, or the `fixtureServer` fixture.
   * @param {string} [options.time] An ISO date and time at which the device's clock starts.
   */
  function open({isNoticeAcknowledged = true, server = 'api', time, ...state} = {}) {
    if (server === 'fixture') {
      serverUrl = fixtureServer.url;
      consoleWatch.allowMessage(new RegExp(`^Failed to load resource.*${serverUrl}`));
    }
    return launchApp({
      state: JSON.stringify(state),
      ...(isNoticeAcknowledged && {notice: 'acknowledged'}),
      ...(time && {time}),
    });
  }

  /** Kills the process, as the system would, and starts the app again with `stateChanges`. */
  async function relaunch(stateChanges = {}) {
    await page.evaluate(() => window.simulator.device.kill());
    await launchApp({state: JSON.stringify(stateChanges)});
  }

  /** Locates the visible button whose whole name is the message `key`, filled with `values`. */
  function getButton(key, values) {
    return page.getByRole('button', {name: t(key, values), exact: true}).filter({visible: true});
  }

  function pressButton(key, values) {
    return getButton(key, values).click();
  }

  /** Opens a tab by its label in the current language. */
  function openTab(label) {
    return page.getByRole('tab', {name: label, exact: true}).click();
  }

  /** Opens a run from the Runs list. The list is virtualized, so a distant row needs the search. */
  async function openRun(name) {
    const rows = page.getByTestId('run-row').filter({visible: true});
    const row = rows.filter({has: page.getByText(name, {exact: true})});
    await rows.first().waitFor();
    if ((await row.count()) === 0) {
      await page.getByRole('searchbox').or(page.getByRole('textbox')).fill(name);
    }
    await row.first().click();
  }

  async function fetchCatalog() {
    return (await fetch(`${serverUrl}/catalog`)).json();
  }

  return {
    open,
    relaunch,
    getButton,
    pressButton,
    openTab,
    openRun,
    fetchCatalog,
    swipe,
    t,
    allowConsoleMessage: consoleWatch.allowMessage,
  };
}
