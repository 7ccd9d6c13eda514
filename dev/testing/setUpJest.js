import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// The default of 1 s is too short for a screen's first render on two slow cores.
configure({asyncUtilTimeout: 30_000});
