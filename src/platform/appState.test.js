import {AppState} from 'react-native';

import {describePlatform} from '../../dev/testing/native/describePlatform';
import {createAppState} from './appState';

let appState, listener, unsubscribe;

beforeEach(() => {
  AppState.currentState = 'active';
  appState = createAppState();
  listener = jest.fn();
  unsubscribe = appState.subscribe(listener);
});

function changeState(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.lastCall[1](state);
}

it('reports leaving and returning', () => {
  changeState('background');
  changeState('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('stops reporting after unsubscribe', () => {
  unsubscribe();
  changeState('background');

  expect(listener).not.toHaveBeenCalled();
  expect(appState.getIsForeground()).toBe(false);
});

describePlatform('ios', () => {
  it('counts the inactive state as foreground', () => {
    changeState('inactive');

    expect(appState.getIsForeground()).toBe(true);
  });
});

describePlatform('android', () => {
  it('counts a permission dialog as foreground', async () => {
    await appState.runWithSystemDialog(async () => {
      changeState('background');
      changeState('active');
    });

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports background if the app has not returned when the dialog ends', async () => {
    await appState.runWithSystemDialog(async () => changeState('background'));

    expect(listener.mock.calls).toEqual([[false]]);
  });
});
