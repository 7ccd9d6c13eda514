import {choosePressedRun} from './pressedRun';

const PRESS = {lat: 47, lon: 11};
const RUNS = [
  {id: 'distant', start: {lat: 47.01, lon: 11}},
  {id: 'family', start: {lat: 47.001, lon: 11}},
  {id: 'sport', start: {lat: 47.001, lon: 11}},
];

it('chooses the run that starts nearest to the press', () => {
  expect(choosePressedRun(RUNS, PRESS, 'distant').id).toBe('family');
});

it.each([
  ['family', 'sport'],
  ['sport', 'family'],
])('steps from %s to %s at a shared start', (selectedRunId, expectedRunId) => {
  expect(choosePressedRun(RUNS, PRESS, selectedRunId).id).toBe(expectedRunId);
});
