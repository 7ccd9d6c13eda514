/** The font stacks that the server has glyphs for. */
export const FONTS = {regular: ['Inter Regular'], semiBold: ['Inter SemiBold']};

export const ROUND_LINE_LAYOUT = {'line-cap': 'round', 'line-join': 'round'};

/** Builds an expression that interpolates between `[zoom, value]` stops. */
export function interpolateByZoom(...stops) {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}

/** Builds an expression that tests whether a feature's property has one of `values`. */
export function matchProperty(name, values) {
  return ['match', ['get', name], values, true, false];
}
