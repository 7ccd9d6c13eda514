import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {useServices} from '../services/ServicesContext';

/** Returns whether the screen has focus and the app is in the foreground. */
export function useIsScreenActive() {
  const {appState} = useServices();
  const isForeground = useSyncExternalStore(appState.subscribe, appState.getIsForeground);
  const isFocused = useIsFocused();
  return isForeground && isFocused;
}
