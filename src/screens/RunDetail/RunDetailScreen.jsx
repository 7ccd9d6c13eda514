export function RunDetailScreen() {
  return null;
}
