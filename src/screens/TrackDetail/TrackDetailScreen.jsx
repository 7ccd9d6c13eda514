export function TrackDetailScreen() {
  return null;
}
