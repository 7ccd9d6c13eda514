import fc from 'fast-check';

import {createFix} from '../../../dev/testing/factories';
import {createPeak, createPeakField} from '../../../dev/testing/peakFactories';
import {layOutPeakLabels} from './peakLabelLayout';
import {
  alignPose,
  createViewport,
  dragAlignment,
  findEdgeSightings,
  projectPeakLabels,
} from './peakProjection';
import {computeSightings} from './peakSightings';

const OBSERVER = createFix();
const VIEWPORT = createViewport(390, 844);
const LEVEL_POSE = {headingDeg: 0, pitchDeg: 0, rollDeg: 0};

function layOutPeaks(peaks) {
  const measureLabel = peak => ({widthPx: 70 + 8 * peak.name.length, heightPx: 44});
  return layOutPeakLabels(computeSightings(peaks, OBSERVER), VIEWPORT.focalLengthPx, measureLabel);
}

function listNames(labels) {
  return labels.map(label => label.sighting.peak.name);
}

function doLabelsOverlap(first, second) {
  return (
    first.left < second.left + second.label.widthPx &&
    second.left < first.left + first.label.widthPx &&
    Math.abs(first.top - second.top) < first.label.heightPx
  );
}

describe('layOutPeakLabels', () => {
  it('labels the higher of two peaks in the same direction', () => {
    const peaks = [
      createPeak({name: 'Lower', bearingDeg: 359.5, distanceM: 9000, altM: 2000}),
      createPeak({name: 'Higher', bearingDeg: 0.5, altM: 2600}),
    ];

    expect(listNames(layOutPeaks(peaks))).toEqual(['Higher']);
  });

  it('does not label a peak behind the flank of a nearer mountain', () => {
    const peaks = [
      createPeak({name: 'Wall', bearingDeg: 0, distanceM: 4000}),
      createPeak({name: 'Hidden', bearingDeg: 15, distanceM: 20_000}),
    ];

    expect(listNames(layOutPeaks(peaks))).toEqual(['Wall']);
  });

  it('labels a foothill in front of a higher mountain', () => {
    const peaks = [
      createPeak({name: 'Wall', bearingDeg: 0, distanceM: 6000, altM: 2700}),
      createPeak({name: 'Foothill', bearingDeg: 15, distanceM: 3000, altM: 900}),
    ];

    expect(listNames(layOutPeaks(peaks))).toEqual(['Wall', 'Foothill']);
  });

  it('labels three neighbors on one ridge', () => {
    const peaks = [0, 4, 8].map(bearingDeg => createPeak({name: `P${bearingDeg}`, bearingDeg}));

    expect(layOutPeaks(peaks)).toHaveLength(3);
  });
});

describe('projectPeakLabels', () => {
  it('draws a peak at bearing 5° right of the center for a heading of 350°', () => {
    const labels = layOutPeaks([createPeak({name: 'North', bearingDeg: 5})]);

    const [projection] = projectPeakLabels(labels, {...LEVEL_POSE, headingDeg: 350}, VIEWPORT);

    // The focal length is 422 px / tan 33.5° = 637.6 px, and tan 15° is 0.268.
    expect(projection.summitX).toBeCloseTo(195 + 171, 0);
  });

  it('fades a label out gradually as its summit leaves the view', () => {
    const labels = layOutPeaks([createPeak({name: 'North', bearingDeg: 0})]);

    const opacities = [15, 16, 18].map(
      headingDeg => projectPeakLabels(labels, {...LEVEL_POSE, headingDeg}, VIEWPORT)[0]?.opacity,
    );

    expect(opacities).toEqual([1, expect.closeTo(0.5, 1), undefined]);
  });

  it('fades a label out gradually at 30° on a phone held sideways', () => {
    const labels = layOutPeaks([createPeak({name: 'North', bearingDeg: 0})]);
    const pose = {headingDeg: 29.5, pitchDeg: 10, rollDeg: 90};

    const [projection] = projectPeakLabels(labels, pose, VIEWPORT);

    // 0.5° are 5.6 px of the fade's 12 px.
    expect(projection.opacity).toBeCloseTo(0.46, 1);
  });

  it('draws no label under the header', () => {
    const labels = layOutPeaks([createPeak({name: 'North', bearingDeg: 0})]);

    expect(projectPeakLabels(labels, LEVEL_POSE, createViewport(390, 844, 300))).toEqual([]);
  });

  it('draws a summit 11.3° up 127 px above the center', () => {
    const peak = createPeak({
      name: 'Up',
      bearingDeg: 0,
      distanceM: 5000,
      altM: OBSERVER.altM + 1000,
    });

    const [projection] = projectPeakLabels(layOutPeaks([peak]), LEVEL_POSE, VIEWPORT);

    expect(projection.summitY).toBeCloseTo(422 - 127, 0);
  });

  it('centers a summit that the camera is pitched towards', () => {
    const labels = layOutPeaks([createPeak({name: 'Up', bearingDeg: 0})]);
    const pose = {...LEVEL_POSE, pitchDeg: labels[0].sighting.elevationDeg};

    expect(projectPeakLabels(labels, pose, VIEWPORT)[0].summitY).toBeCloseTo(422);
  });

  it('draws nothing behind the camera', () => {
    const labels = layOutPeaks([createPeak({name: 'South', bearingDeg: 180})]);

    expect(projectPeakLabels(labels, LEVEL_POSE, VIEWPORT)).toEqual([]);
  });

  it('never overlaps labels among 800 peaks', () => {
    const labels = layOutPeaks(createPeakField(800, 30_000));
    const poses = fc.record({
      headingDeg: fc.integer({min: 0, max: 359}),
      pitchDeg: fc.integer({min: 10, max: 35}),
      rollDeg: fc.integer({min: -45, max: 45}),
    });

    const property = fc.property(poses, pose => {
      const frame = projectPeakLabels(labels, pose, VIEWPORT);
      expect(frame.length).toBeGreaterThan(0);
      const overlappingLabels = frame.filter(first =>
        frame.some(second => first !== second && doLabelsOverlap(first, second)),
      );
      expect(overlappingLabels).toEqual([]);
    });
    fc.assert(property, {seed: 5, numRuns: 500});
  });
});

it('moves a summit with the finger that drags it', () => {
  const labels = layOutPeaks([createPeak({name: 'Level', bearingDeg: 0, altM: OBSERVER.altM + 7})]);
  const alignment = dragAlignment({headingDeg: 0, pitchDeg: 0}, {dx: 40, dy: -30}, VIEWPORT);

  const [projection] = projectPeakLabels(labels, alignPose(LEVEL_POSE, alignment), VIEWPORT);

  expect(projection.summitX).toBeCloseTo(195 + 40, 0);
  expect(projection.summitY).toBeCloseTo(422 - 30, 0);
});

it('lists at the edges the peaks between the field of view and ±30°', () => {
  const peaks = [335, 0, 22, 40].map(bearingDeg =>
    createPeak({name: `${bearingDeg}°`, bearingDeg}),
  );

  const {left, right} = findEdgeSightings(layOutPeaks(peaks), 0, VIEWPORT);

  expect([left, right].map(edge => edge.map(({peak}) => peak.name))).toEqual([['335°'], ['22°']]);
});
