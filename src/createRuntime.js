import {createI18n} from './i18n/createI18n';
import {createRecorder} from './recording/createRecorder';
import {createLocationWatch} from './services/createLocationWatch';
import {createOrientationWatch} from './services/createOrientationWatch';
import {createStore} from './store/createStore';
import {observeDevice} from './store/observeDevice';
import {startApp} from './store/startupSlice';

/**
 * Creates everything that belongs to the process and not to a component, and starts loading.
 * An entry point calls it once, so that a recording survives Android recreating the activity.
 *
 * @param {import('./services/contracts').DeviceServices} deviceServices
 */
export function createRuntime(deviceServices) {
  const i18n = createI18n(deviceServices.locale.getLanguageTags());
  const locationWatch = createLocationWatch(deviceServices);
  const sharedServices = {
    ...deviceServices,
    locationWatch,
    orientationWatch: createOrientationWatch(deviceServices.sensors, locationWatch),
    translate: i18n.t,
  };
  const services = {...sharedServices, recorder: createRecorder(sharedServices)};
  const store = createStore(services);

  store.dispatch(observeDevice());
  store.dispatch(startApp());
  return {services, store, i18n};
}
