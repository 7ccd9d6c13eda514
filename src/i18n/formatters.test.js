import {getFormatters} from './formatters';

const DATE_MS = Date.parse('2027-01-09T16:43:00+01:00');

it.each([
  ['formatMeters', 1598.4, '1,598 m', '1.598 m'],
  ['formatMeters', -0.2, '0 m', '0 m'],
  ['formatMeters', null, '–', '–'],
  ['formatKilometers', 5260, '5.3', '5,3'],
  ['formatDistance', 447, '450 m', '450 m'],
  ['formatDistance', 998, '1.0 km', '1,0 km'],
  ['formatDistance', 12_400, '12 km', '12 km'],
  ['formatDuration', 45, '45 min', '45 min'],
  ['formatDuration', 65, '1 h 05', '1 h 05'],
  ['formatDuration', 119.7, '2 h', '2 h'],
  ['formatHours', 65, '1:05', '1:05'],
  ['formatBytes', 2_440_000, '2.4 MB', '2,4 MB'],
  ['formatTime', DATE_MS, '16:43', '16:43'],
  ['formatDate', DATE_MS, 'Sat 9 Jan', 'Sa., 9. Jan.'],
])('%s formats %s as "%s" and "%s"', (name, value, expectedEnglish, expectedGerman) => {
  const formatIn = language =>
    getFormatters(language)
      [name](value)
      .replace(/\u00A0/g, ' ');

  expect([formatIn('en'), formatIn('de')]).toEqual([expectedEnglish, expectedGerman]);
});
