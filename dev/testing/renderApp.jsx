import {act, render, screen, userEvent} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {App} from '../../src/App';
import {createRuntime} from '../../src/createRuntime';
import {acknowledgeNotice} from '../device/acknowledgeNotice';
import {TestMapView} from '../map/TestMapView';
import {createTestServices} from './createTestServices';

/** Lets every promise chain of the stand-ins finish. They use no timer. */
async function flushPromises(device) {
  await device.waitForDatabase();
  await new Promise(jest.requireActual('node:timers').setImmediate);
}

/** Returns `device` with controls that resolve once React has rendered their consequences. */
function wrapControlsInAct(device) {
  const wrappedControls = device.controlNames.map(name => [
    name,
    async (...args) => {
      let result;
      await act(async () => {
        result = device[name](...args);
        await flushPromises(device);
      });
      return result;
    },
  ]);
  return {...device, ...Object.fromEntries(wrappedControls)};
}

async function startApp(services, device) {
  const runtime = createRuntime(services);
  render(<App runtime={runtime} />);
  await act(() => flushPromises(device));
  return {runtime, services};
}

/**
 * Renders the whole app on a new simulated device, and waits until it has started.
 *
 * @param {object} [options] Those of `createTestServices`, and:
 * @param {boolean} [options.isNoticeAcknowledged] False shows the first launch notice.
 * @param {(context: {services: object, device: object}) => Promise<void>} [options.prepare] Runs
 *   before the app starts.
 */
export async function renderApp({isNoticeAcknowledged = true, prepare, ...options} = {}) {
  const {services, device} = createTestServices({
    platform: Platform.OS,
    MapView: TestMapView,
    ...options,
  });
  if (isNoticeAcknowledged) {
    await acknowledgeNotice(services);
  }
  await prepare?.({services, device});

  function relaunch() {
    device.kill();
    screen.unmount();
    return startApp(device.launch(), device);
  }

  return {
    ...(await startApp(services, device)),
    device: wrapControlsInAct(device),
    user: userEvent.setup(),
    relaunch,
  };
}
