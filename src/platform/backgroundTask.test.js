import {AppRegistry, NativeModules} from 'react-native';

import {describePlatform} from '../../dev/testing/native/describePlatform';

const NOTIFICATION = {title: 'Recording', body: 'Kufe records your track.', channelName: 'Tracks'};
const FOREGROUND_SERVICE_TYPE_LOCATION = 8;

const nativeModule = {
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  stopForegroundService: jest.fn(async () => {}),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.NotifeeApiModule = nativeModule;
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
// The library reads its native module and registers its tasks when it loads.
const backgroundTask = require('./backgroundTask').createBackgroundTask();

describePlatform('ios', () => {
  it('shows no notification', async () => {
    await backgroundTask.start(NOTIFICATION);
    await backgroundTask.stop();

    expect(nativeModule.displayNotification).not.toHaveBeenCalled();
  });
});

describePlatform('android', () => {
  it('starts a foreground service of type location', async () => {
    await backgroundTask.start(NOTIFICATION);

    expect(nativeModule.displayNotification.mock.lastCall[0]).toMatchObject({
      title: 'Recording',
      android: {
        asForegroundService: true,
        foregroundServiceTypes: [FOREGROUND_SERVICE_TYPE_LOCATION],
        smallIcon: 'ic_notification',
      },
    });
  });

  it('posts to a channel with the translated name', async () => {
    await backgroundTask.start(NOTIFICATION);

    const {channelId} = nativeModule.displayNotification.mock.lastCall[0].android;
    expect(nativeModule.createChannel.mock.lastCall[0]).toMatchObject({
      id: channelId,
      name: 'Tracks',
    });
  });

  it('ends the service and its headless task on stop', async () => {
    const [, createTask] = registerHeadlessTask.mock.calls.find(([taskName]) =>
      taskName.includes('foreground-service'),
    );
    const headlessTask = createTask()({notification: NOTIFICATION});
    await backgroundTask.stop();

    await expect(headlessTask).resolves.toBeUndefined();
    expect(nativeModule.stopForegroundService).toHaveBeenCalledTimes(1);
  });
});
