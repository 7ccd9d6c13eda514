import {createRun} from '../../../dev/testing/factories';
import {computeDaylightLeftMin, planDaylight} from './daylight';

// On 10 January at 47.27° N the declination is -21.95°, so the half day lasts 4 h 22 min.
// Solar noon at 11.40° E is at 12:22 CET, which puts sunset at 16:44.
const INNSBRUCK = {lat: 47.2692, lon: 11.4041};
const parseTime = (time, day = 10) => Date.parse(`2027-01-${day}T${time}:00+01:00`);
const planAt = (time, durationMin) =>
  planDaylight(parseTime(time), createRun({start: INNSBRUCK, durationMin}));

describe('planDaylight', () => {
  it('gives the sunset at the run', () => {
    expect(Math.abs(planAt('10:00', 60).today.sunsetMs - parseTime('16:44'))).toBeLessThan(90_000);
  });

  it('adds a quarter of the duration for children, and rounds down to 5 minutes', () => {
    expect(planAt('10:00', 120).today.setOffByMs).toBe(parseTime('14:10'));
  });

  it('adds at least 15 minutes', () => {
    expect(planAt('10:00', 20).today.setOffByMs).toBe(parseTime('16:05'));
  });

  it.each([
    ['00:10', 120, 'inTime'],
    ['14:10', 120, 'inTime'],
    ['14:11', 120, 'tooLate'],
    ['14:11', null, 'unknownDuration'],
    ['17:00', null, 'afterSunset'],
    ['23:50', 120, 'afterSunset'],
  ])('at %s with a duration of %s min has the status %s', (time, durationMin, expectedStatus) => {
    expect(planAt(time, durationMin).status).toBe(expectedStatus);
  });

  it('plans the next day too', () => {
    expect(planAt('23:50', 122).tomorrow.setOffByMs).toBe(parseTime('14:10', 11));
  });

  it('returns null in a polar night', () => {
    expect(planDaylight(parseTime('12:00'), createRun({start: {lat: 78, lon: 15}}))).toBeNull();
  });
});

describe('computeDaylightLeftMin', () => {
  it('counts down to sunset', () => {
    expect(Math.abs(computeDaylightLeftMin(parseTime('15:00'), INNSBRUCK) - 104)).toBeLessThan(1.5);
  });

  it.each(['05:00', '19:00'])('is 0 in the dark at %s', time => {
    expect(computeDaylightLeftMin(parseTime(time), INNSBRUCK)).toBe(0);
  });
});
