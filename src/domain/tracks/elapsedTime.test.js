import {computeElapsedS, formatElapsedTime} from './elapsedTime';

it('keeps counting between two points', () => {
  expect(computeElapsedS({durationS: 60}, 10_000, 13_000)).toBe(63);
});

it('stands still while no segment is running', () => {
  expect(computeElapsedS({durationS: 60}, null, 13_000)).toBe(60);
});

it('does not run backward when the clock is set back', () => {
  expect(computeElapsedS({durationS: 60}, 10_000, 2000)).toBe(60);
});

it.each([
  [0, '0:00:00'],
  [2538.9, '0:42:18'],
  [36_005, '10:00:05'],
])('formats %d s as %s', (elapsedS, text) => {
  expect(formatElapsedTime(elapsedS)).toBe(text);
});
