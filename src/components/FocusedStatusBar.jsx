import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'react-native';

/** Turns the status bar's icons light while a screen with a dark top has focus. */
export function FocusedStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
