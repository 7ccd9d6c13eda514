export function SavedRunsSection() {
  return null;
}
