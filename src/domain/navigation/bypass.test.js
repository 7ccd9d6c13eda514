import {
  createRunFromCorners,
  followPositions,
  getFinalStatus,
  getFinalWay,
  repeatPosition,
  sampleLine,
} from '../../../dev/testing/navigationScenarios';

// From the top in the north-west over three legs, 200 m apart, to the bottom in the south-east.
const CORNERS = [
  [0, 400, 1200],
  [600, 400, 1150],
  [600, 200, 1130],
  [0, 200, 1080],
  [0, 0, 1060],
  [600, 0, 1000],
];
const [TOP, BOTTOM] = [
  [0, 400],
  [600, 0],
];
const FOOT_RUN = createRunFromCorners(CORNERS);
const LIFT_RUN = createRunFromCorners(CORNERS, {ascentType: 'lift'});
const PATH_RUN = createRunFromCorners(CORNERS, {hasSeparateAscentPath: true});
const RIDE = CORNERS.slice(1).flatMap((corner, index) => sampleLine(CORNERS[index], corner));
const LIFT_RIDE = sampleLine(BOTTOM, TOP);

function hasAlert(route, positions) {
  return followPositions(route, positions).some(({status}) => status === 'offRoute');
}

describe('raises no alert', () => {
  it('on a lift that crosses the run', () => {
    expect(hasAlert(LIFT_RUN, LIFT_RIDE)).toBe(false);
  });

  it('on a lift that starts away from the run', () => {
    expect(hasAlert(LIFT_RUN, sampleLine([300, -200], [300, 400]))).toBe(false);
  });

  it('on a lift that follows a leg before it turns away', () => {
    const alongLeg = [[700, 0], ...sampleLine(BOTTOM, [300, 0])];
    expect(hasAlert(LIFT_RUN, [...alongLeg, ...sampleLine([300, 0], [300, 150], 2)])).toBe(false);
  });

  it('on a separate path', () => {
    expect(hasAlert(PATH_RUN, sampleLine(BOTTOM, TOP, 1))).toBe(false);
  });

  it('on the way up for a second lap', () => {
    expect(hasAlert(FOOT_RUN, [...RIDE, ...LIFT_RIDE])).toBe(false);
  });
});

describe('raises an alert', () => {
  it('at the bottom of a run that has no other way up', () => {
    expect(hasAlert(FOOT_RUN, LIFT_RIDE)).toBe(true);
  });

  it('on the ride after a lift', () => {
    const wrongTurn = [...sampleLine(TOP, [200, 400]), ...repeatPosition([200, 480], 20)];
    expect(getFinalStatus(LIFT_RUN, [...LIFT_RIDE, ...wrongTurn])).toBe('offRoute');
  });

  it('after a climb on foot along a run that has a lift', () => {
    const climb = [[700, 0], ...sampleLine(BOTTOM, [300, 0], 1)];
    expect(getFinalStatus(LIFT_RUN, [...climb, ...repeatPosition([300, -80], 20)])).toBe(
      'offRoute',
    );
  });
});

it('gives the straight line to the top while the lift crosses a leg', () => {
  // Every fix is at an altitude of 1020 m.
  expect(getFinalWay(LIFT_RUN, sampleLine(BOTTOM, [300, 200]))).toEqual({
    goal: 'top',
    distanceM: 361,
    isClimbing: true,
    heightM: 180,
  });
});

it('finishes a second lap', () => {
  expect(getFinalStatus(LIFT_RUN, [...RIDE, ...LIFT_RIDE, ...RIDE])).toBe('finished');
});

it('is far after a drive away from the trailhead', () => {
  expect(getFinalStatus(LIFT_RUN, sampleLine(BOTTOM, [2000, 0], 10))).toBe('far');
});
