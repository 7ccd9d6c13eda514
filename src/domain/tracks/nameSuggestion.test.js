import {offsetPosition} from '../../../dev/testing/simulateOuting';
import {findRunOfTrack, getDayPart} from './nameSuggestion';

const RUNS = [0, 600].map(northM => ({id: `run-${northM}`, start: offsetPosition({northM})}));
const createPoints = (...offsetsM) => offsetsM.map(northM => offsetPosition({northM}));

it.each([
  ['00:30', 'evening'],
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['17:00', 'evening'],
])('calls %s local time the %s', (time, dayPart) => {
  expect(getDayPart(new Date(`2027-01-09T${time}`).getTime())).toBe(dayPart);
});

it('prefers the linked run to a nearer one', () => {
  expect(findRunOfTrack(RUNS, 'run-600', createPoints(0)).id).toBe('run-600');
});

it('finds the run at whose trailhead the track ends', () => {
  expect(findRunOfTrack(RUNS, null, createPoints(5000, 400)).id).toBe('run-600');
});

it('finds no run for a track far from every trailhead', () => {
  expect(findRunOfTrack(RUNS, null, createPoints(5000, 1200))).toBeNull();
});
