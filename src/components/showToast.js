import Toast from 'react-native-toast-message';

const TOAST_DURATION_MS = 5000;

/** Shows a short message at the top of the screen. `tone` is 'info', 'success' or 'error'. */
export function showToast(message, tone = 'info') {
  Toast.show({type: tone, text1: message, visibilityTime: TOAST_DURATION_MS});
}
