import {AppState, Platform} from 'react-native';

/**
 * Android reports `background` while a permission dialog covers the app. `runWithSystemDialog`
 * awaits an operation that shows such a dialog, and reports foreground meanwhile.
 *
 * @returns {import('../services/contracts').AppState &
 *   {runWithSystemDialog: (operation: () => Promise<*>) => Promise<*>}}
 */
export function createAppState() {
  const listeners = new Set();
  let dialogCount = 0;
  let isForeground = AppState.currentState !== 'background';

  function updateIsForeground() {
    const isBehindDialog = Platform.OS === 'android' && dialogCount > 0;
    const nextIsForeground = isBehindDialog || AppState.currentState !== 'background';
    if (nextIsForeground !== isForeground) {
      isForeground = nextIsForeground;
      [...listeners].forEach(listener => listener(isForeground));
    }
  }

  async function runWithSystemDialog(operation) {
    dialogCount += 1;
    try {
      return await operation();
    } finally {
      dialogCount -= 1;
      updateIsForeground();
    }
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  AppState.addEventListener('change', updateIsForeground);
  return {getIsForeground: () => isForeground, subscribe, runWithSystemDialog};
}
