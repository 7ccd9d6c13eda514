import {trigger} from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
};

export const haptics = {
  // Without a haptic engine the fallback is a full vibration, which suits only a warning.
  trigger: kind => trigger(FEEDBACK_TYPES[kind], {enableVibrateFallback: kind === 'warning'}),
};
