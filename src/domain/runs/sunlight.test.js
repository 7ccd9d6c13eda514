import {computeSunlight} from './sunlight';

// On 10 January at this position the sun is up from 08:00 to 16:44 CET. It culminates at 12:22,
// at 90° - 47.27° - 21.95° = 20.8°, and stands above 15° for 2 h 08 min on either side.
const POSITION = {lat: 47.2692, lon: 11.4041};
const parseTime = time => Date.parse(`2027-01-10T${time}:00+01:00`);
const createPeriod = (start, end) => ({startMs: parseTime(start), endMs: parseTime(end)});

function createHorizon(getAngleDeg) {
  return {...POSITION, anglesDeg: Array.from({length: 360}, (_, index) => getAngleDeg(index))};
}

const computeToday = horizons => computeSunlight(parseTime('09:00'), horizons);

describe('computeSunlight', () => {
  it('lights a plain from sunrise to sunset', () => {
    expect(computeToday([createHorizon(() => 0)]).periods).toEqual([
      createPeriod('08:00', '16:40'),
    ]);
  });

  it('lights a basin while the sun stands above its rim', () => {
    expect(computeToday([createHorizon(() => 15)]).periods).toEqual([
      createPeriod('10:10', '14:30'),
    ]);
  });

  it('leaves a run in shade below a ridge that is higher than the noon sun', () => {
    expect(computeToday([createHorizon(() => 22)]).periods).toEqual([]);
  });

  it('starts at solar noon behind a wall that covers the east', () => {
    const horizon = createHorizon(azimuthDeg => (azimuthDeg < 180 ? 60 : 0));

    expect(computeToday([horizon]).periods).toEqual([createPeriod('12:20', '16:40')]);
  });

  it('splits the day at a peak in the south', () => {
    const horizon = createHorizon(azimuthDeg => (Math.abs(azimuthDeg - 180) < 10 ? 30 : 0));

    expect(computeToday([horizon]).periods).toHaveLength(2);
  });

  it('gives the share of the run that is in the sun', () => {
    const {slots} = computeToday([createHorizon(() => 0), createHorizon(() => 40)]);

    expect(slots.find(slot => slot.startMs === parseTime('12:00')).sunlitRatio).toBe(0.5);
  });

  it('returns null without horizons', () => {
    expect(computeToday([])).toBeNull();
  });
});
