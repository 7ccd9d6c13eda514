/** Converts a `{lat, lon}` position to GeoJSON coordinates. */
export function toCoordinates({lat, lon}) {
  return [lon, lat];
}

/** Converts GeoJSON coordinates to a `{lat, lon}` position. */
export function toPosition([lon, lat]) {
  return {lat, lon};
}
