export function SlopeMeterScreen() {
  return null;
}
