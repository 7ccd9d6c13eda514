export function PeakFinderScreen() {
  return null;
}
