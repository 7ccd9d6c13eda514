import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';
import {Platform} from 'react-native';

const RECORDING_ID = 'recording';

async function showServiceNotification({title, body, channelName}) {
  const channelId = await notifee.createChannel({
    id: RECORDING_ID,
    name: channelName,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: RECORDING_ID,
    title,
    body,
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      autoCancel: false,
      ongoing: true,
      pressAction: {id: 'default'},
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PUBLIC,
    },
  });
}

function createAndroidBackgroundTask() {
  let finishHeadlessTask = null;

  // JavaScript timers run in the background for as long as this promise is pending.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishHeadlessTask = resolve;
      }),
  );
  // The library warns without a handler. A press opens the app and needs no other action.
  notifee.onBackgroundEvent(async () => {});

  async function stop() {
    await notifee.stopForegroundService();
    finishHeadlessTask?.();
  }

  return {start: showServiceNotification, stop};
}

/**
 * Call it while index.js loads, since the library needs its service registered outside React. On
 * iOS, the `location` background mode keeps the process alive while a location watch runs.
 *
 * @returns {import('../services/contracts').BackgroundTask}
 */
export function createBackgroundTask() {
  if (Platform.OS === 'android') {
    return createAndroidBackgroundTask();
  }
  return {start: async () => {}, stop: async () => {}};
}
