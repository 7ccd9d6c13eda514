import {
  createRunFromCorners,
  createTrackFromCorners,
  followPositions,
  getFinalStatus,
  getFinalWay,
  repeatPosition,
  sampleLine,
} from '../../../dev/testing/navigationScenarios';

const STRAIGHT_RUN = createRunFromCorners([
  [0, 0, 1200],
  [1000, 0, 1100],
]);

// Three legs of 300 m, 20 m apart.
const SWITCHBACK_CORNERS = [
  [0, 40, 1090],
  [300, 40, 1060],
  [300, 20, 1060],
  [0, 20, 1030],
  [0, 0, 1030],
  [300, 0, 1000],
];
const SWITCHBACK_RUN = createRunFromCorners(SWITCHBACK_CORNERS);

describe('progress on a run', () => {
  it('counts down to the finish while riding', () => {
    expect(getFinalWay(STRAIGHT_RUN, sampleLine([0, 0], [300, 0], 10))).toEqual({
      goal: 'finish',
      distanceM: 700,
      isClimbing: false,
      heightM: 70,
    });
  });

  it('counts down to the top when it starts at the bottom', () => {
    expect(getFinalWay(STRAIGHT_RUN, [[900, 0]])).toEqual({
      goal: 'top',
      distanceM: 900,
      isClimbing: true,
      heightM: 90,
    });
  });

  it('switches to the finish on reaching the top', () => {
    expect(getFinalWay(STRAIGHT_RUN, sampleLine([900, 0], [10, 0], 10)).goal).toBe('finish');
  });

  it('switches to the finish when the user turns around halfway up', () => {
    const positions = [...sampleLine([900, 0], [600, 0]), ...sampleLine([600, 0], [650, 0])];
    expect(getFinalWay(STRAIGHT_RUN, positions).goal).toBe('finish');
  });

  it('keeps the goal when the user walks back 20 m', () => {
    const positions = [...sampleLine([900, 0], [600, 0]), ...sampleLine([600, 0], [620, 0])];
    expect(getFinalWay(STRAIGHT_RUN, positions).goal).toBe('top');
  });

  it('keeps the goal after one fix that is 80 m behind', () => {
    const positions = [...sampleLine([0, 0], [300, 0]), [220, 0], [305, 0], [310, 0]];
    const directions = followPositions(STRAIGHT_RUN, positions).map(
      ({progress}) => progress.direction,
    );
    expect(new Set(directions)).toEqual(new Set([1]));
  });

  it('is not finished by a walk to the bottom before the climb', () => {
    expect(getFinalWay(STRAIGHT_RUN, sampleLine([920, 0], [1000, 0])).goal).toBe('top');
  });

  it('is finished at the bottom of a ride', () => {
    expect(getFinalStatus(STRAIGHT_RUN, sampleLine([0, 0], [1000, 0]))).toBe('finished');
  });

  it('continues from the top after a lift ride', () => {
    const liftRide = sampleLine([1000, 200], [0, 200], 20);
    const positions = [[1000, 0], ...liftRide, [10, 0]];
    expect(getFinalWay(STRAIGHT_RUN, positions)).toMatchObject({goal: 'finish', distanceM: 990});
  });
});

describe('switchbacks', () => {
  it('stays on its leg while the fixes are nearer to the next one', () => {
    const positions = [[0, 40], ...sampleLine([10, 26], [200, 26], 10)];
    expect(getFinalWay(SWITCHBACK_RUN, positions).distanceM).toBe(740);
  });

  it('stays on its leg during a long rest nearer to the next one', () => {
    const positions = [...sampleLine([0, 40], [100, 40], 10), ...repeatPosition([100, 21], 600)];
    expect(getFinalWay(SWITCHBACK_RUN, positions).distanceM).toBe(840);
  });

  it.each([-12, 12])('stays within 40 m of the rider with fixes %i m to the north', biasM => {
    const ride = SWITCHBACK_CORNERS.slice(1)
      .flatMap((corner, index) => sampleLine(SWITCHBACK_CORNERS[index], corner, 10).slice(1))
      .map(([east, north]) => [east, north + biasM]);
    const errorsM = followPositions(SWITCHBACK_RUN, [[0, 40], ...ride]).map(({progress}, index) =>
      Math.abs(progress.projection.alongM - index * 10),
    );
    expect(Math.max(...errorsM)).toBeLessThan(40);
  });

  it('moves to the next leg after a real shortcut of 40 m', () => {
    const wideRun = createRunFromCorners(
      SWITCHBACK_CORNERS.map(([east, north, alt]) => [east, north * 2, alt]),
    );
    const positions = [...sampleLine([0, 80], [150, 80]), ...sampleLine([150, 40], [50, 40], 10)];
    expect(getFinalWay(wideRun, positions).distanceM).toBe(390);
  });
});

describe('leaving the route', () => {
  const onRoute = [300, 0];
  const offRoute = [300, 60];

  it('is not reported after 14 s', () => {
    expect(getFinalStatus(STRAIGHT_RUN, [onRoute, ...repeatPosition(offRoute, 15)])).toBe(
      'onRoute',
    );
  });

  it('is reported after 15 s', () => {
    expect(getFinalStatus(STRAIGHT_RUN, [onRoute, ...repeatPosition(offRoute, 16)])).toBe(
      'offRoute',
    );
  });

  it('is not reported at 49 m', () => {
    expect(getFinalStatus(STRAIGHT_RUN, [onRoute, ...repeatPosition([300, 49], 60)])).toBe(
      'onRoute',
    );
  });

  it('is not reported before the user has been on the route', () => {
    expect(getFinalStatus(STRAIGHT_RUN, repeatPosition(offRoute, 60))).toBe('approaching');
  });

  it('is not reported from inaccurate fixes', () => {
    const positions = [onRoute, ...repeatPosition([300, 90, 120], 60)];
    expect(getFinalStatus(STRAIGHT_RUN, positions)).toBe('onRoute');
  });

  it('is not reported on the way from the finish to the car', () => {
    const positions = [...sampleLine([0, 0], [1000, 0]), ...repeatPosition([1200, 0], 60)];
    expect(getFinalStatus(STRAIGHT_RUN, positions)).toBe('finished');
  });

  it('restarts the delay when the user returns in time', () => {
    const excursion = [onRoute, ...repeatPosition(offRoute, 10)];
    expect(getFinalStatus(STRAIGHT_RUN, [...excursion, ...excursion])).toBe('onRoute');
  });

  it('ends when the user is back on the route', () => {
    const positions = [onRoute, ...repeatPosition(offRoute, 20), onRoute];
    expect(getFinalStatus(STRAIGHT_RUN, positions)).toBe('onRoute');
  });

  it('gives the distance of a user who is far away', () => {
    const [{status, offsetM}] = followPositions(STRAIGHT_RUN, [[500, 3000]]);
    expect([status, Math.round(offsetM)]).toEqual(['far', 3000]);
  });
});

describe('progress on a track', () => {
  const roundTrip = createTrackFromCorners([
    ...sampleLine([0, 0], [1000, 0], 20).map(([east]) => [east, 0, 1000 + east / 10]),
    ...sampleLine([980, 0], [0, 0], 20).map(([east]) => [east, 0, 1000 + east / 10]),
  ]);

  it('begins a round trip on its way out', () => {
    expect(getFinalWay(roundTrip, sampleLine([0, 0], [400, 0], 10))).toEqual({
      goal: 'finish',
      distanceM: 1600,
      isClimbing: true,
      heightM: 60,
    });
  });

  it('continues a round trip on its way back', () => {
    const positions = [...sampleLine([0, 0], [1000, 0], 10), ...sampleLine([990, 0], [400, 0], 10)];
    expect(getFinalWay(roundTrip, positions)).toEqual({
      goal: 'finish',
      distanceM: 400,
      isClimbing: false,
      heightM: 40,
    });
  });

  it.each([11, 31, 32, 33, 100, 199])('finds a summit at point %i of 200', summitIndex => {
    const track = createTrackFromCorners(
      sampleLine([0, 0], [1990, 0], 10).map(([east], index) => [
        east,
        0,
        index === summitIndex ? 1080 : 1000,
      ]),
    );
    expect(getFinalWay(track, [[95, 0]])).toMatchObject({isClimbing: true, heightM: 80});
  });

  it('has no height without altitudes', () => {
    const track = createTrackFromCorners(sampleLine([0, 0], [500, 0], 100));
    expect(getFinalWay(track, [[100, 0]])).toMatchObject({distanceM: 400, heightM: null});
  });

  describe('with two segments', () => {
    const track = createTrackFromCorners([
      [0, 0, null, 0],
      [100, 0, null, 0],
      [2100, 0, null, 1],
      [2200, 0, null, 1],
    ]);

    it('does not count the gap', () => {
      expect(getFinalWay(track, [[50, 0]]).distanceM).toBe(150);
    });

    it('does not treat the gap as part of the route', () => {
      expect(getFinalStatus(track, [[1100, 0]])).toBe('far');
    });
  });

  it('is finished on reaching a track of one point', () => {
    const statuses = followPositions(createTrackFromCorners([[0, 0]]), [
      [200, 0],
      [10, 0],
    ]).map(state => state.status);
    expect(statuses).toEqual(['approaching', 'finished']);
  });

  it('follows a track of 100,000 points', () => {
    const track = createTrackFromCorners(sampleLine([0, 0], [299_997, 0], 3));
    expect(getFinalWay(track, [[150_000, 10]]).distanceM).toBe(149_997);
  });
});
