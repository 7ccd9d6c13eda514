const COLOR_NAMES_BY_BAND = {low: 'green', moderate: 'yellow', steep: 'orange', verySteep: 'red'};

export function getSlopeBandColor(colors, bandName) {
  return colors.slopeBands[COLOR_NAMES_BY_BAND[bandName]];
}
