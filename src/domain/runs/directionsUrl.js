/** Returns the URL that opens the platform's maps app with a driving route to `destination`. */
export function createDirectionsUrl(platform, destination) {
  const coordinates = `${destination.lat},${destination.lon}`;
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${coordinates}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${coordinates}&travelmode=driving`;
}
