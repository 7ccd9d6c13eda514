import {isInsideBounds} from '../geo/bounds';

/**
 * Replaces the bundled peaks inside a region with the region's own list.
 *
 * @param {import('./peakSightings').Peak[]} bundledPeaks
 * @param {{bounds: number[], peaks: import('./peakSightings').Peak[]}|null} regionPeaks
 */
export function mergePeaks(bundledPeaks, regionPeaks) {
  if (regionPeaks === null) {
    return bundledPeaks;
  }
  return [
    ...bundledPeaks.filter(peak => !isInsideBounds(peak, regionPeaks.bounds)),
    ...regionPeaks.peaks.filter(peak => isInsideBounds(peak, regionPeaks.bounds)),
  ];
}
