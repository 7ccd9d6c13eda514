import common from './common.json';
import map from './map.json';
import recording from './recording.json';
import runs from './runs.json';
import settings from './settings.json';
import tools from './tools.json';
import tracks from './tracks.json';

export const germanMessages = {common, map, recording, runs, settings, tools, tracks};
