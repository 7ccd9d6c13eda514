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
// switch, and a recording's clock ticks from a timer. No test can wrap those updates in act(), so
// their warnings alone are dropped.
const TIMER_DRIVEN_COMPONENTS = ['BottomTabView', 'Clock', 'RecordingSummary'];
const logError = console.error;
console.error = (...args) => {
  const [message, componentName] = args;
  if (!(
    TIMER_DRIVEN_COMPONENTS.includes(componentName) && message.includes('not wrapped in act')
  )) {
    logError(...args);
  }
};
