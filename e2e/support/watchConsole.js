// Messages that come from running on react-native-web or a software renderer, not from the app.
const PREVIEW_MESSAGE_PATTERNS = [
  /^props\.pointerEvents is deprecated/,
  /^"(shadow|textShadow)\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  /^BackHandler is not supported on web/,
  /^\[Reanimated] Reduced motion setting is enabled/,
  /GPU stall|software WebGL/,
];

/** Collects a page's console errors, console warnings and uncaught exceptions. */
export function watchConsole(page) {
  const allowedPatterns = [...PREVIEW_MESSAGE_PATTERNS];
  const messages = [];

  page.on('pageerror', error => messages.push(error.stack || error.message));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      messages.push(`${message.text()} (${message.location().url})`);
    }
  });

  return {
    allowMessage: pattern => allowedPatterns.push(pattern),
    listUnexpectedMessages: () =>
      messages.filter(message => !allowedPatterns.some(pattern => pattern.test(message))),
  };
}
