/**
 * Builds the layers of a round marker with a ring and a shadow. Circles need no glyph or image, so
 * they draw when nothing can be fetched.
 */
export function createDiscLayers(id, {beforeId, filter, radius, color, ringColor}, colors) {
  const common = {type: 'circle', beforeId, ...(filter ? {filter} : {})};
  return [
    {
      ...common,
      id: `${id}-shadow`,
      paint: {
        'circle-radius': radius + 6,
        'circle-color': colors.markerShadow,
        'circle-blur': 0.6,
        'circle-translate': [0, 1.5],
      },
    },
    {
      ...common,
      id,
      paint: {
        'circle-radius': radius,
        'circle-color': color,
        'circle-stroke-color': ringColor ?? colors.markerRing,
        'circle-stroke-width': 2.5,
      },
    },
  ];
}

/** Builds an icon layer that is always drawn and that the map's labels keep clear of. */
export function createIconLayer(id, beforeId, layout) {
  return {id, type: 'symbol', beforeId, layout: {'icon-allow-overlap': true, ...layout}};
}
