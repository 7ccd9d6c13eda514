// The browser's counterpart of the root index.js. Query parameters:
//   api        the server's address
//   textScale  the phone's text size, 1 by default
//   state      JSON with changes to the device's state
//   time       an ISO date and time for the device's clock
//   notice     `acknowledged` skips the first launch notice
import './enableFastRefresh';
import {AppRegistry} from 'react-native';
import {App} from '../../../src/App';
import {createRuntime} from '../../../src/createRuntime';
import {acknowledgeNotice} from '../../device/acknowledgeNotice';
import {createBrowserDevice} from './createBrowserDevice';
import {installTextScale} from './installTextScale';

const DEFAULT_SERVER_URL = 'http://127.0.0.1:8000';

async function startApp() {
  const query = new URLSearchParams(location.search);
  installTextScale(Number(query.get('textScale') ?? 1));
  const [{services, device}] = await Promise.all([
    createBrowserDevice({
      serverUrl: query.get('api') ?? DEFAULT_SERVER_URL,
      stateChanges: JSON.parse(query.get('state') ?? '{}'),
    }),
    ...[...document.fonts].map(font => font.load()),
  ]);
  if (query.has('time')) {
    device.setTimeMs(Date.parse(query.get('time')));
  }
  if (query.get('notice') === 'acknowledged') {
    await acknowledgeNotice(services);
  }

  const runtime = createRuntime(services);
  AppRegistry.registerComponent('Kufe', () => App);
  AppRegistry.runApplication('Kufe', {
    rootTag: document.getElementById('root'),
    initialProps: {runtime},
  });

  // The simulator panel and Playwright drive the device through this object.
  window.simulator = {device, services, runtime};
  window.frameElement?.dispatchEvent(new Event('launch'));
}

startApp();
