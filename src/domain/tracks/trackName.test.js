import {normalizeTrackName} from './trackName';

it('joins lines and removes characters that XML forbids', () => {
  expect(normalizeTrackName(' Up\n\u0000and\uD83D down\t')).toBe('Up and down');
});

it('returns an empty name for blank text', () => {
  expect(normalizeTrackName(' \n ')).toBe('');
});

it.each([
  ['a letter with a combining mark', 'u\u0308'],
  ['a flag', '🇦🇹'],
  ['an emoji with a skin tone', '👍🏽'],
  ['a joined emoji', '👨‍👩‍👧'],
])('does not split %s at the length limit', (_, character) => {
  expect(normalizeTrackName('a'.repeat(59) + character)).toBe('a'.repeat(59));
});
