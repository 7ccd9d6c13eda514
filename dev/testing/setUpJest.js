import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// The default of 1 s is too short for a screen's first render on two slow cores.
configure({asyncUtilTimeout: 30_000});

// React Navigation detaches the previous tab from a timer, 32 ms after mounting and after each
// switch. No test can wrap that update in act(), so its warning alone is dropped.
const logError = console.error;
console.error = (...args) => {
  const [message, componentName] = args;
  if (!(componentName === 'BottomTabView' && message.includes('not wrapped in act'))) {
    logError(...args);
  }
};
