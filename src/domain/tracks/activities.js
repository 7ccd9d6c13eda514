import {computeDistanceM} from '../geo/distance';
import {splitAtReversals, splitIntoIntervals, sumField} from './trackIntervals';

/** @typedef {'walk'|'lift'|'ride'|'rest'} Activity */

const MIN_ASCENT_M = 30;
const MIN_DESCENT_DROP_M = 50;
const MIN_RIDE_SPEED_MPS = 2;
const MIN_RIDDEN_DROP_SHARE = 1 / 3;
const MIN_LIFT_SPEED_MPS = 1.5;
const MIN_LIFT_CLIMB_RATE_MPS = 0.3;
const MAX_LIFT_INTERRUPTION_S = 180;
const MIN_REST_S = 60;
const MIN_REST_DURING_DESCENT_S = 300;

/** Groups consecutive intervals for which `getKey` returns the same value. */
function groupConsecutive(intervals, getKey) {
  const groups = [];
  intervals.forEach((interval, index) => {
    if (index === 0 || getKey(interval) !== getKey(intervals[index - 1])) {
      groups.push([]);
    }
    groups[groups.length - 1].push(interval);
  });
  return groups;
}

/** Returns the spans that start and end with a match and have no gap longer than `maxGapS`. */
function findSpans(intervals, isMatch, maxGapS) {
  const ranges = [];
  let gapS = 0;
  intervals.forEach((interval, index) => {
    if (!isMatch(interval)) {
      gapS += interval.durationS;
      return;
    }
    if (ranges.length === 0 || gapS > maxGapS) {
      ranges.push({start: index});
    }
    ranges[ranges.length - 1].end = index;
    gapS = 0;
  });
  return ranges.map(({start, end}) => intervals.slice(start, end + 1));
}

const isMoving = interval => interval.isMoving;

const isRiding = interval => interval.speedMps >= MIN_RIDE_SPEED_MPS && interval.climbM < 0;

const isRisingFast = interval =>
  interval.speedMps >= MIN_LIFT_SPEED_MPS &&
  interval.climbM >= MIN_LIFT_CLIMB_RATE_MPS * interval.durationS;

function isLift(span) {
  const climbM = sumField(span, 'climbM');
  const movingTimeS = sumField(span.filter(isMoving), 'durationS');
  return climbM >= MIN_ASCENT_M && climbM >= MIN_LIFT_CLIMB_RATE_MPS * movingTimeS;
}

function isDescent(span) {
  const dropM = -sumField(span, 'climbM');
  const riddenDropM = -sumField(span.filter(isRiding), 'climbM');
  return dropM >= MIN_DESCENT_DROP_M && riddenDropM >= MIN_RIDDEN_DROP_SHARE * dropM;
}

function assignActivities(intervals, lifts, descents) {
  const activities = new Map();
  lifts.flat().forEach(interval => activities.set(interval, 'lift'));
  descents.flat().forEach(interval => activities.set(interval, 'ride'));

  for (const group of groupConsecutive(intervals, isMoving)) {
    const minRestS = activities.has(group[0]) ? MIN_REST_DURING_DESCENT_S : MIN_REST_S;
    if (!group[0].isMoving && sumField(group, 'durationS') >= minRestS) {
      group.forEach(interval => activities.set(interval, 'rest'));
    }
  }
  return interval => activities.get(interval) ?? 'walk';
}

function measurePathM(points, {startIndex, endIndex}) {
  let distanceM = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    distanceM += computeDistanceM(points[index], points[index + 1]);
  }
  return distanceM;
}

function describeDescent(points, span, getActivity) {
  const ridden = span.filter(interval => getActivity(interval) === 'ride');
  let distanceM = 0;
  let maxSpeedMps = 0;
  for (const interval of ridden.filter(isMoving)) {
    const pathM = measurePathM(points, interval);
    distanceM += pathM;
    maxSpeedMps = Math.max(maxSpeedMps, pathM / interval.durationS);
  }
  return {
    startIndex: span[0].startIndex,
    endIndex: span[span.length - 1].endIndex,
    distanceM,
    dropM: -sumField(span, 'climbM'),
    durationS: sumField(ridden, 'durationS'),
    maxSpeedMps,
  };
}

function buildSections(intervals, getActivity) {
  const sections = [];
  for (const interval of intervals) {
    const {startIndex, endIndex} = interval;
    const activity = getActivity(interval);
    const previous = sections[sections.length - 1];
    if (previous?.activity === activity && previous.endIndex === startIndex) {
      previous.endIndex = endIndex;
    } else {
      sections.push({activity, startIndex, endIndex});
    }
  }
  return sections;
}

/** Returns a track's `descents` and `liftCount`, and `getActivity` for each of its `intervals`. */
export function classifyIntervals(points, intervals) {
  const legs = splitAtReversals(intervals, MIN_ASCENT_M);
  const lifts = legs
    .flatMap(leg => findSpans(leg, isRisingFast, MAX_LIFT_INTERRUPTION_S))
    .filter(isLift);
  const descents = legs.flatMap(leg => findSpans(leg, isRiding, Infinity)).filter(isDescent);
  const getActivity = assignActivities(intervals, lifts, descents);
  return {
    descents: descents.map(span => describeDescent(points, span, getActivity)),
    liftCount: lifts.length,
    getActivity,
  };
}

/**
 * Splits a track into walk, lift, ride and rest. Indexes are inclusive. A section never spans two
 * segments, and points without times belong to no section.
 *
 * @returns {{
 *   sections: {activity: Activity, startIndex: number, endIndex: number}[],
 *   descents: {startIndex: number, endIndex: number, distanceM: number, dropM: number,
 *     durationS: number, maxSpeedMps: number}[],
 *   liftCount: number,
 *   durationsS: Record<Activity, number>,
 * }}
 */
export function analyzeActivities(points) {
  const intervals = splitIntoIntervals(points);
  const {descents, liftCount, getActivity} = classifyIntervals(points, intervals);

  const durationsS = {walk: 0, lift: 0, ride: 0, rest: 0};
  for (const interval of intervals) {
    durationsS[getActivity(interval)] += interval.durationS;
  }
  return {sections: buildSections(intervals, getActivity), descents, liftCount, durationsS};
}
