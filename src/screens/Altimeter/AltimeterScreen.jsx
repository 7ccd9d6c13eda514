export function AltimeterScreen() {
  return null;
}
