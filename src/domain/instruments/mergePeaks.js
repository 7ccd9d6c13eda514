import {isInsideBounds} from '../geo/bounds';

/** Returns the region's own peaks inside `regionBounds`, and the bundled peaks outside them. */
export function mergePeaks(bundledPeaks, regionPeaks, regionBounds) {
  return [
    ...bundledPeaks.filter(peak => !isInsideBounds(peak, regionBounds)),
    ...regionPeaks.filter(peak => isInsideBounds(peak, regionBounds)),
  ];
}
