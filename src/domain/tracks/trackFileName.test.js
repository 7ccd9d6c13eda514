import {formatTrackFileStem} from './trackFileName';

it.each([
  ['Rodeln 9/1 100%', 'Rodeln-9-1-100'],
  ['../x', 'x'],
  ['Füssen, Hinterriß', 'Fuessen-Hinterriss'],
  ['Višnjan', 'Visnjan'],
  ['🛷', 'track'],
])('turns %j into %j', (trackName, expectedStem) => {
  expect(formatTrackFileStem(trackName)).toBe(expectedStem);
});
