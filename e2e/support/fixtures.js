import {test as baseTest, expect} from '@playwright/test';
import {startFixtureServer} from '../../dev/fixtureServer/startFixtureServer';
import {captureScreen} from './captureScreen';
import {createAppDriver} from './createAppDriver';
import {createRemoteDevice} from './createRemoteDevice';
import {watchConsole} from './watchConsole';

export {expect};

export const test = baseTest.extend({
  textScale: [1, {option: true}],

  // Playwright reads a fixture's dependencies from this pattern, so it cannot be left out.
  // eslint-disable-next-line no-empty-pattern
  async fixtureServer({}, provide) {
    const server = await startFixtureServer(0);
    await provide(server);
    await server.stop();
  },

  consoleWatch: [
    async ({page}, provide) => {
      const consoleWatch = watchConsole(page);
      await provide(consoleWatch);
      expect(consoleWatch.listUnexpectedMessages(), 'console errors and warnings').toEqual([]);
    },
    {auto: true},
  ],

  async app({page, locale, textScale, fixtureServer, consoleWatch}, provide) {
    await provide(createAppDriver({page, locale, textScale, fixtureServer, consoleWatch}));
  },

  async device({page}, provide) {
    await provide(createRemoteDevice(page));
  },

  async capture({page}, provide, testInfo) {
    await provide(name => captureScreen(page, testInfo.project.name, name));
  },
});
