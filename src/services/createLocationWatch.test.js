import {createFix} from '../../dev/testing/factories';
import {createLocationWatch} from './createLocationWatch';

function setUpWatch() {
  const deviceWatches = [];
  const appState = {isForeground: true, listener: null};
  const locationWatch = createLocationWatch({
    location: {
      watchFixes(onFix, onError) {
        const deviceWatch = {onFix, onError, isRunning: true};
        deviceWatches.push(deviceWatch);
        return () => (deviceWatch.isRunning = false);
      },
    },
    appState: {
      getIsForeground: () => appState.isForeground,
      subscribe: listener => (appState.listener = listener),
    },
  });
  function setForeground(isForeground) {
    appState.isForeground = isForeground;
    appState.listener(isForeground);
  }
  const getRunningStates = () => deviceWatches.map(deviceWatch => deviceWatch.isRunning);
  return {locationWatch, deviceWatches, setForeground, getRunningStates};
}

describe('createLocationWatch', () => {
  it('shares one device watch among subscribers', () => {
    const {locationWatch, getRunningStates} = setUpWatch();
    const unsubscribe = locationWatch.subscribe({onFix: jest.fn()});
    locationWatch.subscribe({onFix: jest.fn()});

    unsubscribe();

    expect(getRunningStates()).toEqual([true]);
  });

  it('stops with the last subscriber', () => {
    const {locationWatch, getRunningStates} = setUpWatch();

    locationWatch.subscribe({onFix: jest.fn()})();

    expect(getRunningStates()).toEqual([false]);
  });

  it('stops in the background when no subscriber runs there', () => {
    const {locationWatch, setForeground, getRunningStates} = setUpWatch();
    locationWatch.subscribe({onFix: jest.fn()});

    setForeground(false);

    expect(getRunningStates()).toEqual([false]);
  });

  it('delivers background fixes only to subscribers that run there', () => {
    const {locationWatch, deviceWatches, setForeground} = setUpWatch();
    const receivers = [];
    locationWatch.subscribe({onFix: () => receivers.push('screen')});
    locationWatch.subscribe({onFix: () => receivers.push('recorder'), runsInBackground: true});
    setForeground(false);

    deviceWatches[0].onFix(createFix());

    expect(receivers).toEqual(['recorder']);
  });

  it('restarts a failed watch when the app returns to the foreground', () => {
    const {locationWatch, deviceWatches, setForeground, getRunningStates} = setUpWatch();
    locationWatch.subscribe({onFix: jest.fn(), runsInBackground: true});
    deviceWatches[0].onError('denied');

    setForeground(true);

    expect(getRunningStates()).toEqual([false, true]);
  });
});
