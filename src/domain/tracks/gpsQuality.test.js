import {createFix} from '../../../dev/testing/factories';
import {rateGpsQuality} from './gpsQuality';

it.each([
  [15, 'good'],
  [50, 'fair'],
  [51, 'poor'],
])('rates an accuracy of %d m as %s', (accuracyM, quality) => {
  expect(rateGpsQuality(createFix({accuracyM, timestampMs: 0}), 1000)).toBe(quality);
});

it('reports no signal once the latest fix is old', () => {
  expect(rateGpsQuality(createFix({timestampMs: 0}), 16_000)).toBe('none');
});
