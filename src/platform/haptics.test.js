import {NativeModules} from 'react-native';

NativeModules.RNHapticFeedback = {trigger: jest.fn()};
// The library reads its native module when it loads.
const {haptics} = require('./haptics');

it.each([
  ['selection', 'selection', false],
  ['impact', 'impactMedium', false],
  ['success', 'notificationSuccess', false],
  ['warning', 'notificationWarning', true],
])('triggers %s as %s', (kind, expectedType, enableVibrateFallback) => {
  haptics.trigger(kind);

  expect(NativeModules.RNHapticFeedback.trigger).toHaveBeenLastCalledWith(expectedType, {
    enableVibrateFallback,
    ignoreAndroidSystemSettings: false,
  });
});
