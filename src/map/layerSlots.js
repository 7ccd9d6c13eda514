/**
 * Invisible layers of the style, bottom to top. An overlay layer names one as its `beforeId`, so
 * the drawing order does not depend on the order in which overlays appear.
 */
export const SLOTS_ABOVE_RELIEF = {regionEdge: 'slot-region-edge'};

export const SLOTS_BELOW_LABELS = {
  accuracy: 'slot-accuracy',
  route: 'slot-route',
  trackCasing: 'slot-track-casing',
  track: 'slot-track',
  routeArrow: 'slot-route-arrow',
};

export const SLOTS_ABOVE_LABELS = {
  marker: 'slot-marker',
  markerLabel: 'slot-marker-label',
  selection: 'slot-selection',
  position: 'slot-position',
};

export const SLOTS = {...SLOTS_ABOVE_RELIEF, ...SLOTS_BELOW_LABELS, ...SLOTS_ABOVE_LABELS};
