import {writeFileSync} from 'node:fs';

import {createServerStyle, MAP_ASSETS_DIRECTORY} from './createServerStyle';

writeFileSync(`${MAP_ASSETS_DIRECTORY}/style.json`, `${JSON.stringify(createServerStyle())}\n`);
