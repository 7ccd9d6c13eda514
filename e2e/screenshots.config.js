import {createConfig} from './support/createConfig';

export default createConfig({
  testMatch: '*.screens.js',
  use: {deviceScaleFactor: 2, contextOptions: {reducedMotion: 'reduce'}},
  projects: [
    {name: 'light'},
    {name: 'small', use: {viewport: {width: 320, height: 568}, locale: 'de-AT', textScale: 1.3}},
    {name: 'dark', use: {viewport: {width: 430, height: 932}, colorScheme: 'dark'}},
  ],
});
