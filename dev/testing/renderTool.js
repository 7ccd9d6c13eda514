import {screen} from '@testing-library/react-native';
import {renderApp} from './renderApp';

/** Opens the Tools tab, and then the tool whose card is named `title`. */
export async function openTool(user, title) {
  await user.press(screen.getByRole('tab', {name: 'Tools'}));
  await user.press(await screen.findByRole('button', {name: new RegExp(`^${title}`)}));
}

/** Renders the app on a tool. Unless `options` say otherwise, the location is granted. */
export async function renderTool(title, options) {
  const app = await renderApp({permissions: {location: 'granted'}, ...options});
  await openTool(app.user, title);
  return app;
}
