import {screen} from '@testing-library/react-native';
import {renderApp} from './renderApp';
import {storeFinishedTrack} from './storeFinishedTrack';

/** Renders the app on My Tracks. Each of `tracks` holds options of `storeFinishedTrack`. */
export async function renderTracks({tracks = [], ...options} = {}) {
  async function prepare({services}) {
    for (const track of tracks) {
      await storeFinishedTrack(services, track);
    }
  }
  const app = await renderApp({...options, prepare});
  await app.user.press(await screen.findByRole('tab', {name: 'My Tracks'}));

  const pressButton = async name => app.user.press(await screen.findByRole('button', {name}));

  async function importFile(file) {
    app.device.setNextPickedFile(file);
    await pressButton('Add a track');
    await pressButton('Import GPX');
  }

  return {...app, pressButton, importFile};
}
